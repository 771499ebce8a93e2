import { useNavigation } from '@react-navigation/native';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { pickPhotoCodes } from '../services/receipts/photoCodes.js';
import { savePendingReceipt } from '../services/repositories/pendingReceipts.js';
import { useTranslation } from './useTranslation.js';

const REJECTION_DURATION_MS = 6000;

// Some devices have no vibration motor.
const playHaptic = (feedbackType) => notificationAsync(feedbackType).catch(() => {});

/** Returns the `title` for a `reason` of `parseQrCode`, and its `cause` where that is known. */
export function describeInvalidCode(t, reason) {
  return { title: t('receipts.invalid.title'), cause: t('receipts.invalid.causes')[reason] };
}

/** Saves the first valid code and opens its preview. `rejection` describes the latest unusable input. */
export function useQrCodeIntake() {
  const navigation = useNavigation();
  const { store } = useSession();
  const { t } = useTranslation();
  const [rejection, setRejection] = useState(null);
  // The camera repeats a code many times per second, and on web it keeps calling its first handler.
  const isAcceptedRef = useRef(false);
  const rejectedTextsRef = useRef(new Set());

  useEffect(() => {
    if (!rejection) return undefined;
    const timerId = setTimeout(() => {
      rejectedTextsRef.current.clear();
      setRejection(null);
    }, REJECTION_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [rejection]);

  function rejectInput(description) {
    playHaptic(NotificationFeedbackType.Error);
    setRejection(description);
  }

  async function acceptCode(qrCode) {
    if (isAcceptedRef.current) return;
    isAcceptedRef.current = true;
    try {
      await savePendingReceipt(store, qrCode);
    } catch (error) {
      isAcceptedRef.current = false;
      throw error;
    }
    playHaptic(NotificationFeedbackType.Success);
    if (navigation.isFocused())
      navigation.replace('ReceiptPreview', { accessKey: qrCode.accessKey, shouldFetch: true });
  }

  async function submitText(text) {
    const qrCode = parseQrCode(text);
    function rejectText(description) {
      rejectedTextsRef.current.add(text);
      rejectInput(description);
    }
    if (qrCode.valid)
      await acceptCode(qrCode).catch(() => rejectText({ title: t('receipts.scanner.saveFailed') }));
    else rejectText(describeInvalidCode(t, qrCode.reason));
  }

  function submitCameraText(text) {
    if (!rejectedTextsRef.current.has(text)) submitText(text);
  }

  async function submitPhoto() {
    const texts = await pickPhotoCodes().catch(() => []);
    if (texts === null) return;
    // A receipt can also carry a Pix or an advertising code.
    const text = texts.find((candidate) => parseQrCode(candidate).valid) ?? texts[0];
    if (text) await submitText(text);
    else
      rejectInput({ title: t('receipts.scanner.noCodeInPhoto'), cause: t('receipts.scanner.photoAdvice') });
  }

  return { rejection, acceptCode, submitCameraText, submitPhoto };
}
