import { getStatusKey } from '../services/receipts/failurePolicy.js';
import { useEntitlements } from './useEntitlements.js';
import { useIsOnline } from './useIsOnline.js';

const APPEARANCE_BY_STATUS_KEY = {
  ready: { icon: 'checkmark-circle', tone: 'success' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  captcha: { icon: 'hand-left', tone: 'primary' },
  no_scans_left: { icon: 'sparkles', tone: 'primary' },
};
const APPEARANCE_BY_STATUS = {
  pending: { icon: 'time', tone: 'warning' },
  failed: { icon: 'close-circle', tone: 'danger' },
};

/** Returns the `statusKey`, `icon` and `tone` of a pending receipt. */
export function usePendingStatus(pending) {
  const statusKey = getStatusKey(pending, {
    isOnline: useIsOnline(),
    scansLeft: useEntitlements().scansLeft,
  });
  return { statusKey, ...(APPEARANCE_BY_STATUS_KEY[statusKey] ?? APPEARANCE_BY_STATUS[pending.status]) };
}
