import { formatItemQuantity } from '../lists/listItems.js';
import { formatMoney } from '../money.js';
import { roundToThousandths } from '../products/measures.js';

const MEASURE_BY_SIZE_UNIT = {
  g: { amount: 1000, listUnit: 'kg', symbol: 'kg' },
  ml: { amount: 1000, listUnit: 'l', symbol: 'L' },
  un: { amount: 1, listUnit: 'un', symbol: 'un' },
};

/** `1,5 kg`, `900 ml`, `12 un`. */
export function formatSize({ amount, unit }) {
  const measure = MEASURE_BY_SIZE_UNIT[unit];
  return formatItemQuantity({
    quantity: roundToThousandths(amount / measure.amount),
    unit: measure.listUnit,
  });
}

/** Formats the price of a comparison line per kg, litre or unit: `R$ 5,38/kg`. */
export function formatMeasurePrice({ unitPrice, size }) {
  const { amount, unit } = size ?? { amount: 1, unit: 'un' };
  const measure = MEASURE_BY_SIZE_UNIT[unit];
  return `${formatMoney(Math.round((unitPrice * 100 * measure.amount) / amount))}/${measure.symbol}`;
}
