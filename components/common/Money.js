import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { AppText } from './AppText.js';

const AMOUNT_STYLE = { fontVariant: ['tabular-nums'], fontWeight: '700', flexShrink: 0 };
const COLOR_BY_TYPE = { income: 'success', expense: 'danger' };
const SIGN_BY_TYPE = { income: '+', expense: '-' };

/** Shows `cents`, masked while amounts are hidden. `type` (income or expense) adds its sign and colour. */
export function Money({ cents, type, variant = 'label', color = COLOR_BY_TYPE[type], style, ...textProps }) {
  const formatVisibleMoney = useMoneyFormat();
  return (
    <AppText variant={variant} color={color} style={[AMOUNT_STYLE, style]} {...textProps}>
      {(SIGN_BY_TYPE[type] ?? '') + formatVisibleMoney(cents)}
    </AppText>
  );
}
