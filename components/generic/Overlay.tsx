import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {themedStyles} from '../../stylesheets/use-theme';

interface Props {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Dims the screen behind its children while it is rendered. A tap outside and
 * Android's back button close it. iOS shows a second one only if it is
 * rendered inside the first.
 */
export function Overlay({
  label,
  onClose,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(theme => ({
  scrim: {flex: 1, backgroundColor: theme.scrim},
}));
