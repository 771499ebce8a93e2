import { COLLECTIONS } from '@sobrou/domain/collections';
import { useTranslation } from '../../hooks/useTranslation.js';
import { CheckboxField } from '../inputs/CheckboxField.js';
import { createRequiredRules, FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

export function EmailFormField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      component={TextField}
      name="email"
      rules={{ validate: (email) => EMAIL_PATTERN.test(email.trim()) || t('errors.auth_invalid_email') }}
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      maxLength={254}
      testID="email-input"
      {...fieldProps}
    />
  );
}

export function DisplayNameFormField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      component={TextField}
      name="displayName"
      rules={createRequiredRules(t('auth.nameRequired'))}
      label={t('auth.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      maxLength={COLLECTIONS.profile.fields.displayName.maxLength}
      {...fieldProps}
    />
  );
}

export function AdultConfirmationFormField({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      component={CheckboxField}
      control={control}
      name="isAdult"
      rules={{ required: t('auth.adultRequired') }}
      label={t('auth.adultConfirmation')}
    />
  );
}
