import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { preferenceQuery, setPreference } from '../../services/repositories/preferences.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';
import { OpeningBalanceSheet } from '../transactions/OpeningBalanceSheet.js';

const PREFERENCE_NAME = 'openingBalanceOffer';
const ROW_STYLE = { paddingVertical: 0 };

/** Offers to set an opening balance until the user declines on any device. */
export function OpeningBalanceOffer() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { data: preference } = useLiveQuery(preferenceQuery, { name: PREFERENCE_NAME });
  const dismissal = useAsyncAction(() => setPreference(store, PREFERENCE_NAME, 'dismissed'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (preference !== null) return null;
  return (
    <Card testID="opening-balance-offer">
      <ListRow
        icon="flag"
        title={t('home.offer.title')}
        subtitle={t('home.offer.message')}
        style={ROW_STYLE}
      />
      <ErrorNotice error={dismissal.error} />
      <Row gap="sm" align="stretch">
        <Button variant="text" label={t('home.offer.dismiss')} onPress={dismissal.run} />
        <Button
          flex={1}
          variant="tinted"
          label={t('home.offer.accept')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen ? <OpeningBalanceSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </Card>
  );
}
