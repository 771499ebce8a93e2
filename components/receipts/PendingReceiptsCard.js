import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { pendingReceiptsQuery } from '../../services/repositories/scanQueries.js';
import { RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { ErrorNotice } from '../common/Notice.js';
import { PendingReceiptRow } from './PendingReceiptRow.js';

const COLLAPSED_ROW_COUNT = 3;

/** The scans that are not confirmed yet. Renders nothing when there are none. */
export function PendingReceiptsCard() {
  const { t } = useTranslation();
  const { data: rows = [], error } = useLiveQuery(pendingReceiptsQuery);
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return <ErrorNotice error={error} />;

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: t('receipts.pending.showAll', { count: rows.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <SectionCard
      title={t('receipts.pending.title')}
      action={visibleRows.length < rows.length ? expandAction : null}
      testID="pending-receipts"
    >
      <RowGroup>
        {visibleRows.map((pending) => (
          <PendingReceiptRow key={pending.accessKey} pending={pending} />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
