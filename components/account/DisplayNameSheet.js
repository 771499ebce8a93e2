import { collapseWhitespace } from '@sobrou/domain/text';
import { useForm } from 'react-hook-form';
import { useProfile, useSession } from '../../contexts/SessionContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { updateProfile } from '../../services/repositories/profile.js';
import { DisplayNameFormField } from '../auth/AuthFields.js';
import { FormSheet } from '../modals/FormSheet.js';

export function DisplayNameSheet({ onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useForm({ defaultValues: { displayName: useProfile().displayName } });
  const saveName = ({ displayName }) =>
    updateProfile(store, { displayName: collapseWhitespace(displayName) });
  return (
    <FormSheet title={t('account.editName')} form={form} onSubmit={saveName} onClose={onClose}>
      <DisplayNameFormField control={form.control} autoFocus />
    </FormSheet>
  );
}
