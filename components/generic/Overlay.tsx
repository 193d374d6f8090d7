import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {themedStyles} from '../../stylesheets/use-theme';

export const InOverlayContext = createContext(false);

interface Props {
  label: string;
  onClose: () => void;
  /** Once this is set, the overlay fades out, and iOS then calls it. */
  onFadedOut?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Dims the screen behind its children while it is rendered. A tap outside,
 * Android's back button and VoiceOver's escape gesture call `onClose`. iOS
 * presents a second overlay only if it is rendered inside the first.
 */
export function Overlay({
  label,
  onClose,
  onFadedOut,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={!onFadedOut}
      onDismiss={onFadedOut}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // A flattened view would not receive its children's escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <InOverlayContext value>{children}</InOverlayContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(theme => ({
  scrim: {flex: 1, backgroundColor: theme.scrim},
}));
