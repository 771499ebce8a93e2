import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { DateInput } from './DateInput';
import { Field, FieldBox } from './Field.js';

/** `value`, `minDate` and `maxDate` are calendar dates. An `isOptional` field can be cleared to null. */
export function DateField({
  label,
  error,
  hint,
  flex,
  value,
  onChange,
  isOptional,
  minDate = '2000-01-01',
  maxDate = '2099-12-31',
  testID,
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} flex={flex}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        <DateInput
          label={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onFocusChange={setIsFocused}
          testID={testID}
        />
        {isOptional && value ? (
          <IconOnlyButton
            icon="close-circle"
            tone="textSecondary"
            label={t('common.clearDate')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </FieldBox>
    </Field>
  );
}
