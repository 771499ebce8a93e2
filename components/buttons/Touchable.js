import { Pressable } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';

/** The base of everything tappable: a minimum touch target and pressed feedback. `onPress` gets no arguments. */
export function Touchable({ role = 'button', disabled, onPress, style, ...pressableProps }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyleHook(({ touchTarget }) => ({
  target: { minWidth: touchTarget, minHeight: touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.6 },
}));
