import { formatMoney } from '@sobrou/domain/money';
import { AppText } from '../common/AppText.js';

const PRICE_STYLE = { fontWeight: '700', flexShrink: 0 };

/** A community price. Unlike `Money`, it stays visible while the user's own amounts are hidden. */
export function Price({ cents, ...textProps }) {
  return (
    <AppText style={PRICE_STYLE} {...textProps}>
      {formatMoney(cents)}
    </AppText>
  );
}
