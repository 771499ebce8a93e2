// Android opens the keyboard only for the focused window. A Modal is a new window that mounts its inputs
// before it has the focus, so their `autoFocus` would show a cursor and no keyboard.
import { createContext, useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';

// The window gains the focus shortly after `onShow`, and no event reports it.
const WINDOW_FOCUS_DELAY_MS = 150;

export const IsWindowFocusedContext = createContext(true);

/** Returns the value of `IsWindowFocusedContext` for a Modal, and the Modal's `onShow` handler. */
export function useModalWindowFocus() {
  const [isWindowFocused, setIsWindowFocused] = useState(Platform.OS !== 'android');
  const timerIdRef = useRef(null);
  useEffect(() => () => clearTimeout(timerIdRef.current), []);

  function handleShow() {
    if (!isWindowFocused)
      timerIdRef.current = setTimeout(() => setIsWindowFocused(true), WINDOW_FOCUS_DELAY_MS);
  }

  return { isWindowFocused, handleShow };
}

/** Returns the `ref` and `autoFocus` props of a TextInput, which defer the focus until its window has it. */
export function useAutoFocus({ ref, autoFocus }) {
  const inputRef = useRef(null);
  const isWindowFocused = useContext(IsWindowFocusedContext);
  const [isDeferred] = useState(autoFocus && !isWindowFocused);

  useImperativeHandle(ref, () => inputRef.current, []);
  useEffect(() => {
    if (isDeferred && isWindowFocused) inputRef.current.focus();
  }, [isDeferred, isWindowFocused]);

  return { ref: inputRef, autoFocus: autoFocus && !isDeferred };
}
