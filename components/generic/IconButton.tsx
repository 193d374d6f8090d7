import type {ReactElement} from 'react';
import type {ThemeColor} from '../../stylesheets/themes';
import {radius} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {type Glyph, Icon} from './Icon';
import {Touchable} from './Touchable';

export interface IconAction {
  icon: Glyph;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props extends IconAction {
  color?: ThemeColor;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color = 'action',
  filled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled]}>
      <Icon glyph={icon} color={color} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  button: {alignItems: 'center'},
  filled: {backgroundColor: theme.panel, borderRadius: radius.control},
}));
