import { useSession } from '../../contexts/SessionContext.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { dreamListQuery } from '../../services/repositories/dreams.js';
import { declineLeftoverOffer, leftoverOfferQuery } from '../../services/repositories/dreamsProposals.js';
import { ListRow } from '../cards/ListRow.js';
import { OfferCard } from '../cards/OfferCard.js';

// Required on first use, which keeps the editor off the start-up path.
function LazyLeftoverSheet(sheetProps) {
  const { LeftoverSheet } = require('./LeftoverSheet.js');
  return <LeftoverSheet {...sheetProps} />;
}

/** Offers last month's leftover to an active Dream, until it is answered on any device. */
export function LeftoverOffer() {
  const { store } = useSession();
  const { t, formatMonth } = useTranslation();
  const formatMoney = useMoneyFormat();
  const today = useToday();
  const { data: offer } = useLiveQuery(leftoverOfferQuery, { today });
  const { data: allDreams = [] } = useLiveQuery(dreamListQuery, { today });
  const dreams = allDreams.filter((dream) => dream.status === 'active');
  if (!offer || dreams.length === 0) return null;

  const title = t('dreams.leftover.title', {
    amount: formatMoney(offer.surplusCents),
    month: formatMonth(offer.monthKey, 'month'),
  });
  const message = t(offer.savedCents > 0 ? 'dreams.leftover.remainderMessage' : 'dreams.leftover.message', {
    saved: formatMoney(offer.savedCents),
    amount: formatMoney(offer.amountCents),
  });
  return (
    <OfferCard
      testID="leftover-offer"
      declineLabel={t('dreams.leftover.decline')}
      acceptLabel={t('dreams.leftover.accept')}
      acceptVariant="success"
      onDecline={() => declineLeftoverOffer(store, offer.monthKey)}
      renderSheet={(onClose) => <LazyLeftoverSheet offer={offer} dreams={dreams} onClose={onClose} />}
    >
      <ListRow icon="sparkles" tone="success" title={title} subtitle={message} />
    </OfferCard>
  );
}
