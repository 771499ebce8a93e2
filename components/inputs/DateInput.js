import { toCalendarDate, toLocalDate } from '@sobrou/domain/dates';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Touchable } from '../buttons/Touchable.js';
import { DateValue, useDateText } from './DateValue.js';

const INPUT_STYLE = { flex: 1, flexDirection: 'row' };

export function DateInput({ label, value, minDate, maxDate, onChange, testID }) {
  const { isDark } = useTheme();
  const { t, language } = useTranslation();
  const today = useToday();
  // Holds one Date for as long as the picker is open; a new object on each render resets the selection.
  const [initialDate, setInitialDate] = useState(null);
  const text = useDateText(value);

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(toLocalDate(value ?? [minDate, today, maxDate].sort()[1]));
  }

  function confirmDate(date) {
    setInitialDate(null);
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <Touchable
        aria-label={[label, text].join(', ')}
        style={INPUT_STYLE}
        onPress={openPicker}
        testID={testID}
      >
        <DateValue value={value} />
      </Touchable>
      {initialDate ? (
        <DateTimePickerModal
          isVisible
          mode="date"
          locale={language}
          isDarkModeEnabled={isDark}
          date={initialDate}
          minimumDate={toLocalDate(minDate)}
          maximumDate={toLocalDate(maxDate)}
          cancelTextIOS={t('common.cancel')}
          confirmTextIOS={t('common.confirm')}
          onCancel={() => setInitialDate(null)}
          onConfirm={confirmDate}
        />
      ) : null}
    </>
  );
}
