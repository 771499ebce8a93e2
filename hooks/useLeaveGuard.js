import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back navigation away from a screen while `isDirty`. `discardPrompt` is then the props of a
 * `DiscardDialog`. `leaveScreen()` goes back without asking.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  // A ref, because rendering the screen again only to close it would delay the next one.
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isLeavingRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function leaveScreen() {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.goBack();
  }

  const discardPrompt = blockedAction && {
    onClose: () => setBlockedAction(null),
    onDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
  return { isLeaving: () => isLeavingRef.current, leaveScreen, discardPrompt };
}
