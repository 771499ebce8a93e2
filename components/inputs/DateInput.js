import { toCalendarDate, toLocalDate } from '@sobrou/domain/dates';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

export function DateInput({ label, value, minDate, maxDate, onChange, testID }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { t, language, formatDate } = useTranslation();
  const today = useToday();
  // Holds one Date for as long as the picker is open; a new object on each render resets the selection.
  const [initialDate, setInitialDate] = useState(null);
  const text = value ? formatDate(value) : t('common.chooseDate');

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
        style={styles.input}
        onPress={openPicker}
        testID={testID}
      >
        <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
        <Icon name="calendar-outline" />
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

const useStyles = createStyleHook(({ spacing }) => ({
  input: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
  },
}));
