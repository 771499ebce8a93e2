import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SVG_FONT_FAMILY } from '../../utils/svgFont.js';

export const CHART_HEIGHT = 220;

const AXIS_UNITS = [
  { name: 'millions', unitCents: 100_000_000 },
  { name: 'thousands', unitCents: 100_000 },
];

/** Returns the shared `chartProps` of a chart in centavos, whose axis is blank while amounts are hidden. */
export function useAmountChart() {
  const { t, formatMonth } = useTranslation();
  const { colors } = useTheme();
  const [areAmountsHidden] = useDeviceSetting('areAmountsHidden');

  function formatAxisAmount(cents) {
    if (areAmountsHidden) return '';
    const { name = 'units', unitCents = 100 } = AXIS_UNITS.find((unit) => cents >= unit.unitCents) ?? {};
    const decimalText = (cents / unitCents).toFixed(2);
    // Centavos keep their trailing zero: R$ 2,50, but R$ 2,5 mil.
    const amount = decimalText.replace(name === 'units' ? /\.00$/ : /\.00$|0$/, '').replace('.', ',');
    return t(`charts.${name}`, { amount });
  }

  return {
    formatAxisMonth: (monthKey) => `${formatMonth(monthKey, 'shortMonth')}/${monthKey.slice(2, 4)}`,
    chartProps: {
      height: CHART_HEIGHT,
      yDomain: { includeZero: true, nice: true },
      formatYLabel: formatAxisAmount,
      showHorizontalGridLines: true,
      theme: {
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.divider,
        axis: colors.border,
        text: colors.text,
        mutedText: colors.textSecondary,
        typography: { fontFamily: SVG_FONT_FAMILY },
      },
    },
  };
}
