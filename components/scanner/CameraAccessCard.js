import { openSettings } from 'expo-linking';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { EmptyState } from '../common/EmptyState.js';

/** Explains why the camera is off. With a granted `permission`, the camera failed to start. */
export function CameraAccessCard({ permission, onRequest, onRetry }) {
  const { t } = useTranslation();
  const state = permission.granted ? 'unavailable' : permission.status;

  // On Android `canAskAgain` stays false after a dismissed prompt or "Ask every time" until the next request.
  async function requestOrOpenSettings() {
    const { granted, canAskAgain } = await onRequest();
    if (!granted && !canAskAgain) await openSettings();
  }

  const permissionAction = permission.canAskAgain
    ? { label: t('receipts.camera.allow'), icon: 'checkmark-circle', onPress: onRequest }
    : { label: t('receipts.camera.openSettings'), icon: 'settings', onPress: requestOrOpenSettings };
  return (
    <Card testID="camera-access">
      <EmptyState
        icon={state === 'undetermined' ? 'camera' : 'videocam-off'}
        tone={state === 'undetermined' ? 'primary' : 'warning'}
        title={t(`receipts.camera.${state}.title`)}
        message={t(`receipts.camera.${state}.message`)}
        action={
          permission.granted
            ? { label: t('common.retry'), icon: 'refresh', onPress: onRetry }
            : permissionAction
        }
      />
    </Card>
  );
}
