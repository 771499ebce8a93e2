import { buildPortalUrl } from '@sobrou/domain/nfce/portals';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useServices } from '../../contexts/ServicesContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';
import { Column } from '../common/Layout.js';

/** The entry point's portal view for `qrCode`, with its loading and error states. */
export function PortalBrowser({ qrCode, onPage }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [PortalView] = useState(useServices().getPortalView);
  const [loadState, setLoadState] = useState(useIsOnline() ? 'loading' : 'failed');

  if (loadState === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('receipts.portal.loadFailed')}
        message={t('receipts.portal.loadFailedMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setLoadState('loading') }}
      />
    );
  }
  return (
    <Column flex={1} gap="none">
      <PortalView
        uf={qrCode.uf}
        url={buildPortalUrl(qrCode)}
        onPage={onPage}
        onLoadEnd={() => setLoadState((state) => (state === 'failed' ? state : 'loaded'))}
        onError={() => setLoadState('failed')}
      />
      {loadState === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} size="large" style={styles.spinner} />
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook(() => ({
  spinner: { position: 'absolute', top: '40%', alignSelf: 'center', pointerEvents: 'none' },
}));
