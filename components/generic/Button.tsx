import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  Platform,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type {ThemeColor} from '../../stylesheets/themes';
import {radius, space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {type Glyph, Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const KINDS = {
  primary: {ink: 'onAction', ground: 'action'},
  secondary: {ink: 'action', ground: 'panel'},
  danger: {ink: 'red', ground: 'redGround'},
  plain: {ink: 'action', ground: null},
} as const satisfies Record<
  string,
  {ink: ThemeColor; ground: ThemeColor | null}
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const {ink, ground} = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      // Without a label, Android sets the content description to "busy" and never resets it.
      aria-label={Platform.OS === 'android' ? label : undefined}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground && [styles.filled, {backgroundColor: theme[ground]}],
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text weight="semibold" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  filled: {
    minHeight: 52,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  label: {flexShrink: 1},
});
