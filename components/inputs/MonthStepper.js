import { shiftMonthKey } from '@sobrou/domain/dates';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';

/** Steps the month key `value` within optional inclusive bounds. In a header, `tone` is `onBrand`. */
export function MonthStepper({ value, onChange, minMonthKey, maxMonthKey, tone = 'primary', testID }) {
  const { t, formatMonth } = useTranslation();
  return (
    <Row justify="space-between" testID={testID}>
      <IconOnlyButton
        icon="chevron-back"
        tone={tone}
        label={t('common.previousMonth')}
        disabled={value <= minMonthKey}
        onPress={() => onChange(shiftMonthKey(value, -1))}
      />
      <AppText
        variant="subtitle"
        align="center"
        color={tone === 'onBrand' ? tone : 'text'}
        aria-live="polite"
      >
        {formatMonth(value)}
      </AppText>
      <IconOnlyButton
        icon="chevron-forward"
        tone={tone}
        label={t('common.nextMonth')}
        disabled={value >= maxMonthKey}
        onPress={() => onChange(shiftMonthKey(value, 1))}
      />
    </Row>
  );
}
