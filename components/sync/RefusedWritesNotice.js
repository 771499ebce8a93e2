import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useSyncState } from '../../hooks/useSyncState.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { refusedFeaturesQuery } from '../../services/repositories/unsyncedWork.js';
import { Button } from '../buttons/Button.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { Dialog } from '../modals/Dialog.js';

function ExpiredPlanHint() {
  const { t } = useTranslation();
  const { canUse } = useEntitlements();
  const { data: features = [] } = useLiveQuery(refusedFeaturesQuery);
  if (features.every(canUse)) return null;
  return (
    <AppText variant="small" color="warning">
      {t('sync.planExpired')}
    </AppText>
  );
}

export function RefusedWritesNotice() {
  const { t } = useTranslation();
  const { syncEngine } = useSession();
  const refusedCount = useSyncState('refusedCount');
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);
  if (refusedCount === 0) return null;

  function discardWrites() {
    setIsDiscardPromptOpen(false);
    syncEngine.discardRefused();
  }

  return (
    <Notice
      tone="warning"
      message={t('sync.refused', { count: refusedCount })}
      testID="refused-writes-notice"
    >
      <ExpiredPlanHint />
      <Row>
        <Button flex={1} variant="tinted" label={t('common.retry')} onPress={syncEngine.retryRefused} />
        <Button
          flex={1}
          variant="danger"
          label={t('common.discard')}
          onPress={() => setIsDiscardPromptOpen(true)}
        />
      </Row>
      {isDiscardPromptOpen ? (
        <Dialog
          icon="trash"
          tone="danger"
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          actions={[{ label: t('common.discard'), variant: 'danger', onPress: discardWrites }]}
          onClose={() => setIsDiscardPromptOpen(false)}
        />
      ) : null}
    </Notice>
  );
}
