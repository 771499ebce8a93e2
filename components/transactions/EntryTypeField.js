import { useTranslation } from '../../hooks/useTranslation.js';
import { ChipGroup } from '../inputs/ChipGroup.js';

const ICONS_BY_TYPE = { income: 'arrow-up', expense: 'arrow-down' };

/** Income or expense; for an opening balance, the same choice reads positive or negative. */
export function EntryTypeField({ isOpeningBalance, value, onChange }) {
  const { t } = useTranslation();
  const labels = t(isOpeningBalance ? 'transactions.openingBalance.types' : 'transactions.types');
  const options = Object.entries(ICONS_BY_TYPE).map(([type, icon]) => ({
    value: type,
    icon,
    label: labels[type],
  }));
  return (
    <ChipGroup
      isSegmented
      isLabelHidden
      label={t('transactions.fields.type')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
