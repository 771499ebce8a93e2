import { formatMoney } from '@sobrou/domain/money';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { TitleRow } from '../cards/TitleRow.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { describePosition } from '../map/describePosition.js';
import { computePriceAge, describeCoverage } from './descriptions.js';
import { Price } from './Price.js';
import { TagRow } from './TagRow.js';

function describePriceAges(lines, today, t) {
  const ages = lines.map((line) => computePriceAge(line, today));
  const [min, max] = [Math.min(...ages), Math.max(...ages)];
  return min === max
    ? t('comparison.sameAge', { age: t('comparison.age', { count: min }) })
    : t('comparison.ageRange', { min, max });
}

/** The first store is compared with the second, and every other store with the first. */
function describeDifference(stores, index, t) {
  const otherStore = stores[index || 1];
  const { extraCents = 0, commonItemCount } = otherStore?.differenceFromBest ?? {};
  const values = {
    amount: formatMoney(Math.abs(extraCents)),
    count: commonItemCount,
    store: otherStore?.name,
  };
  if (index === 0) return extraCents > 0 ? t('comparison.saving', values) : null;
  return extraCents === 0 ? null : t(`comparison.difference.${extraCents > 0 ? 'more' : 'less'}`, values);
}

/** Coverage ranks before price, so the first store can be the most expensive one. */
function createLeaderTag([firstStore, ...otherStores], t) {
  const leadsByCoverageOnly =
    firstStore.pricedItemCount > otherStores[0].pricedItemCount &&
    otherStores.some(({ differenceFromBest }) => differenceFromBest.extraCents < 0);
  return leadsByCoverageOnly
    ? { label: t('comparison.mostComplete'), icon: 'list', tone: 'primary' }
    : { label: t('comparison.best'), icon: 'trophy', tone: 'primary' };
}

function Detail({ icon, color = 'textSecondary', text }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

export function StoreCard({ comparison, index, onPress }) {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const today = useToday();
  const store = comparison.stores[index];
  const isBest = index === 0 && comparison.stores.length > 1;
  const isComplete = store.missingItemIds.length === 0;
  const difference = describeDifference(comparison.stores, index, t);
  const unverifiedCount = store.lines.filter((line) => !line.verified).length;
  const unsizedCount = store.lines.filter((line) => !line.size).length;
  return (
    <Card testID="comparison-store" style={[styles.card, isBest && styles.bestCard]} onPress={onPress}>
      <Row>
        <View style={[styles.rank, isBest && styles.bestRank]}>
          <AppText variant="label" color={isBest ? 'onBrand' : 'primary'} maxFontSizeMultiplier={1.3}>
            {index + 1}
          </AppText>
        </View>
        <TitleRow
          title={store.name}
          titleVariant="subtitle"
          subtitle={describePosition(store, translator)}
          trailing={
            <Column gap="none" align="flex-end">
              <Price cents={store.totalCents} variant="title" color={isBest ? 'primary' : 'text'} />
              <AppText variant="caption" color="textSecondary">
                {t('comparison.estimatedTotal')}
              </AppText>
            </Column>
          }
        />
      </Row>
      <Row>
        <Column flex={1} gap="xs">
          <Detail
            icon={isComplete ? 'checkmark-circle-outline' : 'alert-circle-outline'}
            color={isComplete ? 'text' : 'warning'}
            text={describeCoverage(store, comparison, t)}
          />
          <Detail icon="time-outline" text={describePriceAges(store.lines, today, t)} />
          {difference ? (
            <Detail icon="wallet-outline" color={isBest ? 'success' : undefined} text={difference} />
          ) : null}
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      <TagRow
        tags={[
          isBest && createLeaderTag(comparison.stores, t),
          unverifiedCount > 0 && {
            label: t('comparison.tags.unverifiedCount', { count: unverifiedCount }),
            icon: 'help-circle',
          },
          unsizedCount > 0 && {
            label: t('comparison.tags.unknownSizeCount', { count: unsizedCount }),
            icon: 'resize',
          },
        ]}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  card: { borderWidth: 2, borderColor: colors.card },
  bestCard: { borderColor: colors.primary },
  rank: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  bestRank: { backgroundColor: colors.brand },
}));
