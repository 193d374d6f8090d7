import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {PAGE_MARGIN, radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Button, type ButtonProps} from './Button';

/** Room under a list, so that the button never hides its last row. */
export const FLOATING_CLEARANCE = 88;

export type FloatingAction = Pick<ButtonProps, 'label' | 'onPress'>;

export function FloatingButton({label, onPress}: FloatingAction): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    // The next screen's KeyboardAvoidingView would ignore a keyboard that is already open.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Button
      icon={Plus}
      label={label}
      style={styles.floating}
      onPress={handlePress}
    />
  );
}

const useStyles = themedStyles(theme => ({
  floating: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    borderRadius: radius.pill,
    paddingHorizontal: space.xl,
    boxShadow: `0 4px 12px ${theme.shadow}`,
  },
}));
