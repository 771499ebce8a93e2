import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { declineLeftoverOffer, leftoverOfferQuery } from '../../services/repositories/dreamsProposals.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';

// Required on first use, which keeps the editor off the start-up path.
function LazyLeftoverSheet(sheetProps) {
  const { LeftoverSheet } = require('./LeftoverSheet.js');
  return <LeftoverSheet {...sheetProps} />;
}

/** Offers last month's leftover to one of `dreams` (not empty), until it is answered on any device. */
export function LeftoverOffer({ dreams }) {
  const { store } = useSession();
  const { t, formatMonth } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { data: offer } = useLiveQuery(leftoverOfferQuery, { today: useToday() });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refusal = useAsyncAction(() => declineLeftoverOffer(store, offer.monthKey));
  if (!offer) return null;

  const title = t('dreams.leftover.title', {
    amount: formatMoney(offer.amountCents),
    month: formatMonth(offer.monthKey, 'month'),
  });
  return (
    <Card testID="leftover-offer">
      <ListRow icon="sparkles" tone="success" title={title} subtitle={t('dreams.leftover.message')} />
      <ErrorNotice error={refusal.error} />
      <Row gap="sm" align="stretch">
        <Button variant="neutral" label={t('dreams.leftover.decline')} onPress={refusal.run} />
        <Button
          flex={1}
          variant="success"
          label={t('dreams.leftover.accept')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen ? (
        <LazyLeftoverSheet offer={offer} dreams={dreams} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </Card>
  );
}
