import { View } from 'react-native';
import { useSyncState } from '../../hooks/useSyncState.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../common/Icon.js';

/** A cloud icon for a header: synced, edits waiting, or server unreachable. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const status = useSyncState('status');
  const unsyncedCount = useSyncState('pendingCount') + useSyncState('refusedCount');
  const isUnreachable = status === 'offline' || status === 'failed';
  const idleMessageKey = isUnreachable ? 'sync.status.unreachable' : 'sync.status.synced';
  const reachableIcon = unsyncedCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline';
  const label = unsyncedCount > 0 ? t('sync.status.pending', { count: unsyncedCount }) : t(idleMessageKey);
  return (
    <View accessible role="img" aria-label={label} testID="sync-indicator">
      <Icon name={isUnreachable ? 'cloud-offline-outline' : reachableIcon} color="onBrand" />
    </View>
  );
}
