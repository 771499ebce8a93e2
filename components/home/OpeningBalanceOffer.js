import { useSession } from '../../contexts/SessionContext.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { preferenceQuery, setPreference } from '../../services/repositories/preferences.js';
import { ListRow } from '../cards/ListRow.js';
import { OfferCard } from '../cards/OfferCard.js';
import { OpeningBalanceSheet } from '../transactions/OpeningBalanceSheet.js';

const PREFERENCE_NAME = 'openingBalanceOffer';
const ROW_STYLE = { paddingVertical: 0 };

/** Offers to set an opening balance until the user declines on any device. */
export function OpeningBalanceOffer() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { data: preference } = useLiveQuery(preferenceQuery, { name: PREFERENCE_NAME });
  if (preference !== null) return null;
  return (
    <OfferCard
      testID="opening-balance-offer"
      acceptVariant="tinted"
      acceptLabel={t('home.offer.accept')}
      declineLabel={t('home.offer.dismiss')}
      onDecline={() => setPreference(store, PREFERENCE_NAME, 'dismissed')}
      renderSheet={(onClose) => <OpeningBalanceSheet onClose={onClose} />}
    >
      <ListRow
        icon="flag"
        title={t('home.offer.title')}
        subtitle={t('home.offer.message')}
        style={ROW_STYLE}
      />
    </OfferCard>
  );
}
