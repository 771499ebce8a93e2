import { formatMoney } from '@sobrou/domain/money';
import { useDeviceSetting } from './useDeviceSetting.js';

const maskMoney = () => 'R$\u00a0••••';

/** Returns the formatter for the user's own amounts, which masks them while they are hidden. */
export function useMoneyFormat() {
  const [areAmountsHidden] = useDeviceSetting('areAmountsHidden');
  return areAmountsHidden ? maskMoney : formatMoney;
}
