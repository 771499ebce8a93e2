import { ActivityIndicator } from 'react-native-paper';
import { BrandScreen } from '../components/auth/BrandScreen.js';
import { Button } from '../components/buttons/Button.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSession } from '../contexts/SessionContext.js';
import { useSyncState } from '../hooks/useSyncState.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** Shown on a new device until the first pull is complete, since a partial balance would be wrong. */
export default function InitialDownloadScreen() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { syncEngine } = useSession();
  const status = useSyncState('status');
  const downloadedRowCount = useSyncState('downloadedRowCount');
  return (
    <BrandScreen
      secondaryAction={<Button variant="text" label={t('auth.signOut')} onPress={sessionManager.signOut} />}
    >
      {status === 'offline' || status === 'failed' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('sync.downloadInterrupted')}
          message={t('errors.network')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: syncEngine.synchronizeData }}
        />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('sync.downloading')}
          message={t('sync.downloadedRows', { count: downloadedRowCount })}
        >
          <ActivityIndicator aria-label={t('common.loading')} />
        </EmptyState>
      )}
    </BrandScreen>
  );
}
