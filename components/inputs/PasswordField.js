import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { TextField } from './TextField.js';

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconOnlyButton
      tone="textSecondary"
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      label={t('auth.password')}
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={visibilityButton}
      {...fieldProps}
    />
  );
}
