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

/** Returns the message for a `reason` of `parseQrCode`, with a second line where the cause is known. */
export function describeInvalidCode(t, reason) {
  return `${t('receipts.invalid.title')}\n${t('receipts.invalid.causes')[reason] ?? ''}`.trim();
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

  function rejectInput(message) {
    playHaptic(NotificationFeedbackType.Error);
    setRejection({ message });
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
    function rejectText(message) {
      rejectedTextsRef.current.add(text);
      rejectInput(message);
    }
    if (qrCode.valid) await acceptCode(qrCode).catch(() => rejectText(t('receipts.scanner.saveFailed')));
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
    else rejectInput(`${t('receipts.scanner.noCodeInPhoto')}\n${t('receipts.scanner.photoAdvice')}`);
  }

  return { rejection, acceptCode, submitCameraText, submitPhoto };
}
