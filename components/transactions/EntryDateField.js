import { addCalendarDays } from '@sobrou/domain/dates';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Row } from '../common/Layout.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { DateField } from '../inputs/DateField.js';

const MIN_DATE_WIDTH = 160;
const SHORTCUTS_STYLE = { paddingBottom: 3 };

export function EntryDateField({ value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const fontScale = useFontScale();
  const shortcuts = [
    { value: today, label: t('calendar.today') },
    { value: addCalendarDays(today, -1), label: t('calendar.yesterday') },
  ];
  return (
    <Row wrap gap="sm" align="flex-end">
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}>
        <DateField
          label={t('transactions.fields.date')}
          value={value}
          onChange={onChange}
          testID="entry-date"
        />
      </View>
      <View style={SHORTCUTS_STYLE}>
        <ChipGroup
          isLabelHidden
          label={t('transactions.fields.dateShortcuts')}
          options={shortcuts}
          value={value}
          onChange={onChange}
        />
      </View>
    </Row>
  );
}
