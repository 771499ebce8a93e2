import { addCalendarDays } from '@sobrou/domain/dates';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Row } from '../common/Layout.js';
import { Chip } from '../inputs/Chip.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { DateField } from '../inputs/DateField.js';
import { Sheet } from '../modals/Sheet.js';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_DAY_COUNT = 30;

function createRecentPeriod(today, dayCount) {
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today, dayCount };
}

function PeriodSheet({ period, onApply, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [startDate, setStartDate] = useState(period.startDate);
  const [endDate, setEndDate] = useState(period.endDate);
  const error = startDate > endDate ? t('map.period.reversed') : undefined;
  return (
    <Sheet
      title={t('map.period.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('map.period.apply')}
          disabled={Boolean(error)}
          onPress={() => onApply({ startDate, endDate })}
        />
      }
    >
      <ChipGroup
        isSegmented
        label={t('map.period.recent')}
        options={PRESET_DAY_COUNTS.map((dayCount) => ({
          value: dayCount,
          label: t('map.period.days', { dayCount }),
        }))}
        value={startDate === period.startDate && endDate === period.endDate ? period.dayCount : null}
        onChange={(dayCount) => onApply(createRecentPeriod(today, dayCount))}
      />
      <DateField label={t('map.period.from')} value={startDate} onChange={setStartDate} />
      <DateField label={t('map.period.to')} value={endDate} error={error} onChange={setEndDate} />
    </Sheet>
  );
}

/** Switches between all stores (`period` is null) and those visited from `startDate` to `endDate`. */
export function PeriodFilter({ period, onChange }) {
  const { t } = useTranslation();
  const defaultPeriod = createRecentPeriod(useToday(), DEFAULT_DAY_COUNT);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyPeriod(nextPeriod) {
    setIsSheetOpen(false);
    onChange(nextPeriod);
  }

  return (
    <Row wrap gap="sm" justify="space-between">
      <ChipGroup
        isLabelHidden
        label={t('map.filter.label')}
        options={[
          { value: false, label: t('map.filter.all') },
          { value: true, label: t('map.filter.visited'), icon: 'bag-check' },
        ]}
        value={period !== null}
        onChange={(isVisitedOnly) => onChange(isVisitedOnly ? (period ?? defaultPeriod) : null)}
      />
      <Chip
        icon="calendar-outline"
        label={period?.dayCount ? t('map.period.days', period) : t('map.period.dates')}
        onPress={() => setIsSheetOpen(true)}
        testID="map-period-button"
      />
      {isSheetOpen ? (
        <PeriodSheet
          period={period ?? defaultPeriod}
          onApply={applyPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Row>
  );
}
