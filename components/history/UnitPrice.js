import { formatUnitPrice } from '@sobrou/domain/nfce/receiptAmounts';
import { normalizeSaleUnit } from '@sobrou/domain/products/identity';
import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { AppText } from '../common/AppText.js';
import { Money } from '../common/Money.js';

const PRICE_STYLE = { fontWeight: '700', flexShrink: 0 };

/** The price of `purchase` at the receipt's precision, with its unit when it is sold by measure. */
export function UnitPrice({ purchase, ...textProps }) {
  const [areAmountsHidden] = useDeviceSetting('areAmountsHidden');
  if (areAmountsHidden) return <Money {...textProps} />;
  const saleUnit = normalizeSaleUnit(purchase.unit);
  return (
    <AppText variant="label" style={PRICE_STYLE} {...textProps}>
      {formatUnitPrice(purchase.unitPrice) + (saleUnit === 'un' ? '' : `/${saleUnit}`)}
    </AppText>
  );
}
