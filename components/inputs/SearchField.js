import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { TextField } from './TextField.js';

export function SearchField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  // A placeholder cannot wrap.
  const placeholder = useIsTextLarge() ? t('common.search') : label;
  const clearButton = (
    <IconOnlyButton
      icon="close-circle"
      tone="textSecondary"
      label={t('common.clear')}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={placeholder}
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      value={value}
      onChange={onChange}
      trailing={value ? clearButton : null}
      {...fieldProps}
    />
  );
}
