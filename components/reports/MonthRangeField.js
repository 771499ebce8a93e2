import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { Chip } from '../inputs/Chip.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { MonthStepper } from '../inputs/MonthStepper.js';
import { RANGE_PRESETS } from './useMonthRange.js';

const CUSTOM_CHIP_STYLE = { flexGrow: 1 };

function BoundStepper({ label, ...stepperProps }) {
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <MonthStepper {...stepperProps} />
    </Column>
  );
}

/** Takes the result of `useMonthRange`. A bound that passes the other one moves it too. */
export function MonthRangeField({ currentMonthKey, presetName, range, setPresetName, setRange }) {
  const { t } = useTranslation();
  const { startMonthKey, endMonthKey } = range;
  const changeStart = (monthKey) =>
    setRange({ startMonthKey: monthKey, endMonthKey: monthKey > endMonthKey ? monthKey : endMonthKey });
  const changeEnd = (monthKey) =>
    setRange({ startMonthKey: monthKey < startMonthKey ? monthKey : startMonthKey, endMonthKey: monthKey });
  return (
    <>
      <ChipGroup
        isSegmented
        isLabelHidden
        label={t('reports.range.label')}
        options={Object.keys(RANGE_PRESETS).map((name) => ({
          value: name,
          label: t(`reports.range.presets.${name}`),
        }))}
        value={presetName}
        onChange={setPresetName}
      >
        <Chip
          icon="calendar-outline"
          label={t('reports.range.custom')}
          isSelected={presetName === null}
          style={CUSTOM_CHIP_STYLE}
          onPress={() => setRange(range)}
        />
      </ChipGroup>
      {presetName === null ? (
        <Card>
          <BoundStepper
            label={t('reports.range.start')}
            value={startMonthKey}
            maxMonthKey={currentMonthKey}
            onChange={changeStart}
            testID="range-start"
          />
          <BoundStepper
            label={t('reports.range.end')}
            value={endMonthKey}
            maxMonthKey={currentMonthKey}
            onChange={changeEnd}
            testID="range-end"
          />
        </Card>
      ) : null}
    </>
  );
}
