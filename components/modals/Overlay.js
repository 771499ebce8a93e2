import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTheme } from '../../hooks/useTheme.js';

/** A modal layer. The backdrop, the Android back button and Escape call `onClose`. */
export function Overlay({ label, justify, onClose, children }) {
  const { colors } = useTheme();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const style = { flex: 1, justifyContent: justify, backgroundColor: colors.backdrop };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animationType}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={style}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
