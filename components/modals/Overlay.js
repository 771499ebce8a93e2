import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { IsWindowFocusedContext, useModalWindowFocus } from '../../hooks/useAutoFocus.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTheme } from '../../hooks/useTheme.js';
import { KeyboardFrame } from '../common/KeyboardFrame.js';

const SetParentCoveredContext = createContext(null);

/** A modal layer. The backdrop, the Android back button, Escape and VoiceOver's escape gesture call `onClose`. */
export function Overlay({ label, justify, onClose, children }) {
  const { colors } = useTheme();
  const setParentCovered = useContext(SetParentCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const { isWindowFocused, handleShow } = useModalWindowFocus();

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  const content = (
    <PortalProvider>
      {/* A flattened view has no native counterpart to receive the escape gesture. */}
      <View
        collapsable={false}
        style={{ flex: 1, justifyContent: justify }}
        onAccessibilityEscape={() => onClose()}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <SetParentCoveredContext value={setIsCovered}>
          <IsWindowFocusedContext value={isWindowFocused}>{children}</IsWindowFocusedContext>
        </SetParentCoveredContext>
      </View>
    </PortalProvider>
  );

  // When two nested Modals unmount together, iOS dismisses only the inner one and the outer blocks the app.
  if (setParentCovered && Platform.OS === 'ios') {
    return (
      <Portal>
        <View
          accessibilityViewIsModal
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        >
          {content}
        </View>
      </Portal>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser a covered Modal loses its role but keeps `aria-modal`.
      aria-hidden={Platform.OS === 'web' && isCovered}
      animationType={animationType}
      onShow={handleShow}
      onRequestClose={() => onClose()}
    >
      <KeyboardFrame backgroundColor={colors.backdrop}>
        {/* Nested layers fill this view, because absolute positions ignore the frame's keyboard padding. */}
        <View style={{ flex: 1 }}>{content}</View>
      </KeyboardFrame>
    </Modal>
  );
}
