import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Icon} from '../generic/Icon';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {TABS} from './tabs';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();

  function open(name: string, index: number): void {
    // On the open tab, this event takes its stack back to the top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, space.sm)}]}>
      {TABS.map(({name, icon, Badge}, index) => {
        const isOpen = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            onPress={() => open(name, index)}
            style={styles.tab}>
            <Text
              variant="caption"
              color="onBar"
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}>
              {t(`tabs.${name}`)}
            </Text>
            <View style={[styles.pill, isOpen && styles.openPill]}>
              <Icon glyph={icon} color={isOpen ? 'navy' : 'onBar'} size={22} />
              {Badge && <Badge />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  bar: {flexDirection: 'row', backgroundColor: theme.bar},
  // Reversed, so that the name is read out before the badge.
  tab: {
    // A name that is wider than its pill takes room from the other tabs.
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  openPill: {backgroundColor: theme.white},
}));
