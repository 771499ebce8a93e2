import { EmptyState } from '../components/common/EmptyState.js';
import { ErrorNotice } from '../components/common/Notice.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { Skeleton } from '../components/common/Skeleton.js';
import { DuplicateReceipt } from '../components/receipts/DuplicateReceipt.js';
import { MissingReceipt } from '../components/receipts/MissingReceipt.js';
import { PendingReceiptStatus } from '../components/receipts/PendingReceiptStatus.js';
import { ReceiptReview } from '../components/receipts/ReceiptReview.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useReceiptConfirmation } from '../hooks/useReceiptConfirmation.js';
import { useReceiptFetch } from '../hooks/useReceiptFetch.js';
import { useReceiptPromptDismissal } from '../hooks/useReceiptPrompt.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { scanQuery } from '../services/repositories/scanQueries.js';

function ReceiptPreview({ accessKey, shouldFetch = false }) {
  const { t } = useTranslation();
  const { isAwaited, isFetching, error: fetchError, fetchReceipt } = useReceiptFetch(accessKey, shouldFetch);
  const query = useLiveQuery(scanQuery, { accessKey });
  const { pending, isConfirming, error, confirmReceipt, cancelReceipt } = useReceiptConfirmation(
    query.data?.pending,
  );
  useReceiptPromptDismissal(accessKey);

  if (pending?.status === 'ready') {
    return (
      <ReceiptReview
        pending={pending}
        isConfirming={isConfirming}
        error={error}
        onConfirm={confirmReceipt}
        onCancel={cancelReceipt}
      />
    );
  }

  function renderState({ recorded }) {
    if (recorded) return <DuplicateReceipt recorded={recorded} />;
    if (!pending) return <MissingReceipt />;
    if (!isAwaited)
      return (
        <PendingReceiptStatus
          pending={pending}
          isFetching={isFetching}
          onRetry={fetchReceipt}
          onDiscard={cancelReceipt}
        />
      );
    return (
      <>
        <EmptyState
          icon="cloud-download"
          title={t('receipts.preview.fetching')}
          message={t('receipts.preview.fetchingMessage')}
        />
        <Skeleton />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('receipts.pending.screenTitle')} />}>
      <ErrorNotice error={fetchError} />
      <QueryBoundary query={query}>{renderState}</QueryBoundary>
    </Screen>
  );
}

/** Follows the scan of `accessKey` from its fetch to its confirmation. */
export default function ReceiptPreviewScreen({ route: { params } }) {
  return <ReceiptPreview key={params.accessKey} {...params} />;
}
