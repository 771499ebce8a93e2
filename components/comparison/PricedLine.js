import { formatMeasurePrice, formatSize } from '@sobrou/domain/comparison/lineText';
import { formatItemLine } from '@sobrou/domain/lists/listItems';
import { formatMoney } from '@sobrou/domain/money';
import { cleanProductName } from '@sobrou/domain/products/cleanName';
import { useState } from 'react';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { computePriceAge } from './descriptions.js';
import { MatchActions } from './MatchActions.js';
import { Price } from './Price.js';
import { TagRow } from './TagRow.js';

/** `comparedItem` is the item as it was priced; `item` is its current version, unless it was deleted. */
export function PricedLine({ line, comparedItem, item }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const looseAmount = line.packCount === null && formatSize(comparedItem.targetSize);
  const details = [
    looseAmount
      ? t('comparison.line.byMeasure', { amount: looseAmount })
      : `${line.packCount} × ${formatMoney(Math.round(line.unitPrice * 100))}`,
    line.size && formatMeasurePrice(line),
    t('comparison.age', { count: computePriceAge(line, today) }),
  ].filter(Boolean);
  const notes = [
    t('comparison.line.rawName', { rawName: line.rawName }),
    !line.verified && t('comparison.line.unverified'),
    !line.size && t('comparison.line.unknownSize'),
    looseAmount &&
      comparedItem.unit === 'un' &&
      t('comparison.line.countedAsMeasure', { amount: looseAmount }),
  ].filter(Boolean);
  const pinTagName = line.productId === comparedItem.productId ? 'pinned' : 'equivalent';
  // Offline, an excluded product stays in the saved comparison.
  const isExcluded = item?.excludedProductIds.includes(line.productId);

  return (
    <Column testID="comparison-line" gap="sm" style={styles.line}>
      <Touchable aria-expanded={isExpanded} style={styles.summary} onPress={() => setIsExpanded(!isExpanded)}>
        <Row justify="space-between" align="flex-start">
          <AppText variant="subtitle">{formatItemLine(comparedItem)}</AppText>
          <Price cents={line.totalCents} variant="subtitle" />
        </Row>
        <AppText variant="small">{cleanProductName(line.rawName)}</AppText>
        <Row justify="space-between">
          <AppText variant="small" color="textSecondary">
            {details.join(' · ')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
        <TagRow
          tags={[
            comparedItem.productId && {
              label: t(`comparison.tags.${pinTagName}`),
              icon: 'pin',
              tone: 'primary',
            },
            !line.verified && { label: t('comparison.tags.unverified'), icon: 'help-circle' },
            !line.size && { label: t('comparison.tags.unknownSize'), icon: 'resize' },
          ]}
        />
      </Touchable>
      {isExpanded ? (
        <>
          <Column gap="xs" style={styles.notes}>
            {notes.map((note) => (
              <AppText key={note} selectable variant="small">
                {note}
              </AppText>
            ))}
          </Column>
          {item ? <MatchActions item={item} line={isExcluded ? undefined : line} /> : null}
        </>
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  line: { paddingVertical: spacing.md },
  summary: { gap: 3 },
  notes: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.chip },
}));
