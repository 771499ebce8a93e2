import { formatItemLabel, formatItemQuantity } from '@sobrou/domain/lists/listItems';
import { memo } from 'react';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';

/** The whole row ticks the item, except for the quantity, which opens its editor. */
export const ItemRow = memo(function ItemRow({
  id,
  label,
  quantity: amount,
  unit,
  checked,
  isFirst,
  isLast,
  onToggle,
  onEdit,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const quantity = formatItemQuantity({ quantity: amount, unit });
  const quantityColor = checked ? 'textSecondary' : 'primary';
  return (
    <Row
      gap="none"
      align="stretch"
      testID="list-item"
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        style={styles.checkbox}
        onPress={() => onToggle(id, !checked)}
      >
        <Row>
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={checked ? 'success' : 'textSecondary'}
          />
          <AppText
            color={checked ? 'textSecondary' : 'text'}
            variant="bodyLarge"
            style={checked && styles.checkedLabel}
          >
            {formatItemLabel(label)}
          </AppText>
        </Row>
      </Touchable>
      <Touchable
        aria-label={t('shopping.item.open', { label, quantity })}
        style={styles.editButton}
        onPress={() => onEdit(id)}
      >
        <Row gap="xs" style={[styles.quantity, checked && styles.checkedQuantity]}>
          <AppText variant="label" color={quantityColor}>
            {quantity}
          </AppText>
          <Icon name="chevron-down" size={14} color={quantityColor} />
        </Row>
      </Touchable>
    </Row>
  );
});

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  row: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.divider, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  checkbox: { flex: 1, minHeight: 54, paddingVertical: spacing.sm, paddingLeft: spacing.md },
  checkedLabel: { textDecorationLine: 'line-through' },
  editButton: { paddingHorizontal: spacing.md },
  quantity: {
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  checkedQuantity: { backgroundColor: colors.chip },
}));
