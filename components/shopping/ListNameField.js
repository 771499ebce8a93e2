import { MAX_LIST_NAME_LENGTH } from '@sobrou/domain/lists/listItems';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createRequiredRules, FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';

export function ListNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      component={TextField}
      name="name"
      label={t('shopping.name')}
      rules={createRequiredRules(t('shopping.nameRequired'))}
      maxLength={MAX_LIST_NAME_LENGTH}
      {...fieldProps}
    />
  );
}
