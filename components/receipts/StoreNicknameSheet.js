import { COLLECTIONS } from '@sobrou/domain/collections';
import { collapseWhitespace } from '@sobrou/domain/text';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { setStoreNickname } from '../../services/repositories/receipts.js';
import { FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';
import { FormSheet } from '../modals/FormSheet.js';

export function StoreNicknameSheet({ storeId, storeName, nickname, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { nickname: nickname ?? '' } });
  return (
    <FormSheet
      title={t('receipts.nickname.edit')}
      form={form}
      onSubmit={(values) => setStoreNickname(store, storeId, collapseWhitespace(values.nickname))}
      onClose={onClose}
    >
      <FormField
        component={TextField}
        control={form.control}
        name="nickname"
        label={t('receipts.nickname.label')}
        hint={t('receipts.nickname.hint', { name: storeName })}
        maxLength={COLLECTIONS.storePreferences.fields.nickname.maxLength}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
