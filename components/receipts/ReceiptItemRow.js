import { formatQuantity, formatUnitPrice } from '@sobrou/domain/nfce/receiptAmounts';
import { useState } from 'react';
import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { Money } from '../common/Money.js';

/** A read-only receipt line. Pressing it shows or hides the name as printed. */
export function ReceiptItemRow({ item }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [areAmountsHidden] = useDeviceSetting('areAmountsHidden');
  // An index instead of a boolean, because FlashList reuses this component for other lines.
  const [expandedLineIndex, setExpandedLineIndex] = useState(null);
  const isExpanded = expandedLineIndex === item.lineIndex;
  const quantityText = `${formatQuantity(item.quantity)} ${item.unit.toLowerCase()}`;
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={styles.row}
      testID="receipt-item"
      onPress={() => setExpandedLineIndex(isExpanded ? null : item.lineIndex)}
    >
      <Column flex={1} gap="none">
        <AppText variant="label">{item.cleanName}</AppText>
        <AppText variant="small" color="textSecondary">
          {areAmountsHidden ? quantityText : `${quantityText} × ${formatUnitPrice(item.unitPrice)}`}
        </AppText>
        {isExpanded ? (
          <AppText variant="small" color="primary">
            {t('receipts.printedAs', { name: item.rawName })}
          </AppText>
        ) : null}
      </Column>
      <Money cents={item.lineTotalCents} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
}));
