import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN, radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Overlay} from './Overlay';
import {Text} from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({title, onClose, footer, children}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.atBottom}>
      <View
        style={[
          styles.sheet,
          {marginTop: insets.top + space.xxl, paddingBottom: insets.bottom},
        ]}>
        <Row style={styles.head}>
          <Column fill>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
          </Column>
          <IconButton
            icon={X}
            color="text"
            label={t('actions.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.block}>
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.block, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(theme => ({
  atBottom: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.page,
  },
  head: {
    paddingVertical: space.sm,
    paddingLeft: PAGE_MARGIN,
    paddingRight: space.xs,
  },
  block: {gap: space.md, padding: PAGE_MARGIN, paddingTop: space.xs},
  footer: {
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
}));
