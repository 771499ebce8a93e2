import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Holds back navigation away from a screen while `isDirty`. `discardPrompt` is then the props of a
 * `DiscardDialog`. `leaveScreen()` goes back without asking.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(isDirty && !isLeaving, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  const discardPrompt = blockedAction && {
    onClose: () => setBlockedAction(null),
    onDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
  return { isLeaving, leaveScreen: () => setIsLeaving(true), discardPrompt };
}
