import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills a window and keeps `children` above the keyboard, which covers only their bottom safe-area padding. */
export function KeyboardFrame({ backgroundColor, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, backgroundColor }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
