import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useSyncState } from '../../hooks/useSyncState.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { Dialog } from '../modals/Dialog.js';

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
