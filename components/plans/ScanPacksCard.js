import { getPackProductId } from '@sobrou/domain/billing';
import { formatMoney } from '@sobrou/domain/money';
import { SCAN_PACK_SIZES } from '@sobrou/domain/plans';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';

function ScanPackRow({ packSize, prices, checkout }) {
  const { t } = useTranslation();
  const productId = getPackProductId(packSize);
  const priceCents = prices.get(productId);
  const title = t('plans.packs.size', { count: packSize });
  if (!priceCents) return <ListRow title={title} subtitle={t('plans.packs.unavailable')} />;

  const price = formatMoney(priceCents);
  const buyButton = (
    <Button
      variant="tinted"
      label={price}
      aria-label={t('plans.packs.buy', { pack: title, price })}
      disabled={checkout.isDisabled}
      isLoading={checkout.pendingProductId === productId}
      onPress={() => checkout.buyProduct(productId)}
    />
  );
  const unitPrice = formatMoney(Math.round(priceCents / packSize));
  return (
    <ListRow
      title={title}
      subtitle={packSize > 1 && t('plans.packs.unitPrice', { unitPrice })}
      trailing={buyButton}
    />
  );
}

export function ScanPacksCard({ prices, checkout }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('plans.packs.title')} testID="scan-packs">
      <AppText variant="small" color="textSecondary">
        {t('plans.packs.description')}
      </AppText>
      <RowGroup>
        {SCAN_PACK_SIZES.map((packSize) => (
          <ScanPackRow key={packSize} packSize={packSize} prices={prices} checkout={checkout} />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
