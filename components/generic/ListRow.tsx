import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Icon} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  /** Under the subtitle, such as a badge. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** For a row that is itself a choice. */
  choice?: {role: 'radio' | 'checkbox'; checked: boolean};
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  onLongPress,
  choice,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="quiet">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </Column>
      {trailing ?? (onPress && !choice && <Icon glyph={ChevronRight} />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={choice?.role ?? 'button'}
      aria-checked={choice?.checked}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
  extra: {marginTop: space.xs},
}));
