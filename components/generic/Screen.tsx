import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {
  FLOATING_CLEARANCE,
  type FloatingAction,
  FloatingButton,
} from './FloatingButton';
import {Header} from './Header';
import type {IconAction} from './IconButton';

export interface ScreenProps {
  /** Replaces the back or close button. */
  leading?: IconAction;
  actions?: readonly IconAction[];
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floating?: FloatingAction;
  /** False for a screen that brings its own list, and its own margins. */
  scrolls?: boolean;
  /** Floats under the header once the page has scrolled past `fromY`. */
  pinned?: {fromY: number; content: ReactNode};
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Back for a page within a tab, close for a task that covers the tabs. */
function useExitAction(isInTab: boolean): IconAction | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  if (isFirst) {
    return undefined;
  }
  const onPress = (): void => navigation.goBack();
  return isInTab
    ? {icon: ChevronLeft, label: t('actions.back'), onPress}
    : {icon: X, label: t('actions.close'), onPress};
}

export function Screen({
  leading,
  actions,
  footer,
  floating,
  scrolls = true,
  pinned,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const exit = useExitAction(isInTab);
  const homeBar = isInTab ? 0 : insets.bottom;
  const [isPinned, setPinned] = useState(false);
  const pinning: ScrollViewProps | undefined = pinned && {
    onScroll: ({nativeEvent}) =>
      setPinned(nativeEvent.contentOffset.y > pinned.fromY),
    scrollEventThrottle: 16,
    // What has scrolled away may change its height, and must not move the rest.
    maintainVisibleContentPosition: {minIndexForVisible: 0},
  };
  return (
    <View style={[styles.screen, {paddingBottom: homeBar}]}>
      <Header leading={leading ?? exit} actions={actions} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              {...pinning}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                floating && styles.aboveFloating,
              ]}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {isPinned && <View style={styles.pinned}>{pinned?.content}</View>}
          {floating && <FloatingButton {...floating} />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  screen: {flex: 1, backgroundColor: theme.page},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    padding: PAGE_MARGIN,
    paddingBottom: space.xl,
    gap: space.lg,
  },
  pinned: {position: 'absolute', top: 0, left: 0, right: 0},
  aboveFloating: {paddingBottom: FLOATING_CLEARANCE},
  footer: {
    gap: space.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
}));
