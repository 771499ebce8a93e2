import { computeItemsKey } from '@sobrou/domain/comparison/comparedItems';
import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import { NowContext } from '../../contexts/ClockContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';

function describeAge(ageMs, t) {
  const minuteCount = Math.max(0, Math.floor(ageMs / 60_000));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return t('comparison.status.minutes', { count: minuteCount });
  if (hourCount < 24) return t('comparison.status.hours', { count: hourCount });
  return t('comparison.age', { count: Math.round(hourCount / 24) });
}

/** Says how old the shown `comparison` is, and why when it is not current. */
export function ComparisonStatus({ comparison, list, isRefreshing, error, refresh }) {
  const { colors } = useTheme();
  const { t, describeError } = useTranslation();
  const isOnline = useIsOnline();
  const age = describeAge(useContext(NowContext) - comparison.comparedAt, t);
  const warnings = [
    !isOnline && t('comparison.status.offline', { age }),
    error && t('comparison.status.failed', { reason: describeError(error), age }),
    (!isOnline || error) && t('comparison.status.radius', { radius: comparison.radiusKm }),
    computeItemsKey(list.items) !== computeItemsKey(comparison.items) && t('comparison.status.listChanged'),
  ].filter(Boolean);

  if (warnings.length > 0 && !isRefreshing) {
    return (
      <Notice tone="warning" testID="comparison-status" message={warnings.join(' ')}>
        {error ? (
          <Button variant="neutral" icon="refresh" label={t('common.retry')} onPress={refresh} />
        ) : null}
      </Notice>
    );
  }
  return (
    <Row role="status" aria-live="polite" testID="comparison-status" gap="sm" justify="center">
      {isRefreshing ? <ActivityIndicator aria-hidden size={12} color={colors.primary} /> : null}
      <AppText variant="caption" color="textSecondary">
        {isRefreshing ? t('comparison.status.refreshing') : t('comparison.status.current', { age })}
      </AppText>
    </Row>
  );
}
