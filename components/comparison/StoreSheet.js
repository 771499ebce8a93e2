import { formatAddress } from '@sobrou/domain/geo/address';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { DirectionsButton } from '../location/DirectionsButton.js';
import { describePosition } from '../map/describePosition.js';
import { Sheet } from '../modals/Sheet.js';
import { describeCoverage } from './descriptions.js';
import { MissingItems, PricedItems } from './ItemSections.js';
import { TotalSummary } from './TotalSummary.js';

/** `status` is the comparison's status element, repeated here because the sheet covers the screen's. */
export function StoreSheet({ store, comparison, list, status, onClose }) {
  const translator = useTranslation();
  const { t } = translator;
  const footer = (
    <>
      {status}
      <DirectionsButton store={store} />
    </>
  );
  return (
    <Sheet title={store.name} testID="comparison-store-sheet" footer={footer} onClose={onClose}>
      <Column gap="sm">
        <AppText variant="small" color="textSecondary">
          {formatAddress(store.address)}
        </AppText>
        <TotalSummary
          title={describeCoverage(store, comparison, t)}
          subtitle={describePosition(store, translator)}
          totalCents={store.totalCents}
        />
        <PricedItems lines={store.lines} comparison={comparison} list={list} />
      </Column>
      <MissingItems
        title={t('comparison.store.missing')}
        itemIds={store.missingItemIds}
        comparison={comparison}
        list={list}
      />
    </Sheet>
  );
}
