import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@sobrou/domain/comparison/radius';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useOpenScanner } from '../../hooks/useOpenScanner.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { EmptyState } from '../common/EmptyState.js';

const SUGGESTED_RADII_KM = [DEFAULT_RADIUS_KM, 10, MAX_RADIUS_KM];

function findSparseReason({ stores, items, nearbyStoreCount }) {
  if (nearbyStoreCount === 0) return 'noStores';
  if (stores.length === 0) return 'noPrices';
  return stores.length === 1 || stores[0].pricedItemCount * 2 <= items.length ? 'fewPrices' : null;
}

/** Offers a wider radius and a scan when `comparison` has under two stores or prices at most half the list. */
export function SparsePricesCard({ comparison, onRadiusChange }) {
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  const isOnline = useIsOnline();
  const reason = findSparseReason(comparison);
  if (!reason) return null;
  const radius = isOnline && SUGGESTED_RADII_KM.find((radiusKm) => radiusKm > comparison.radiusKm);
  return (
    <Card testID="comparison-sparse">
      <EmptyState
        icon="pricetags-outline"
        title={t(`comparison.sparse.${reason}`)}
        message={t('comparison.sparse.message')}
        action={
          radius && {
            label: t('comparison.sparse.widen', { radius }),
            icon: 'expand',
            onPress: () => onRadiusChange(radius),
          }
        }
      >
        <Button
          variant={radius ? 'tinted' : 'primary'}
          icon="qr-code"
          label={t('comparison.sparse.scan')}
          onPress={openScanner}
        />
      </EmptyState>
    </Card>
  );
}
