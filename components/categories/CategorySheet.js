import { COLLECTIONS } from '@sobrou/domain/collections';
import { foldText } from '@sobrou/domain/text';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { categoriesQuery, saveCategory } from '../../services/repositories/categories.js';
import { ACCENT_COLORS } from '../../utils/theme.js';
import { IconDisc } from '../common/IconDisc.js';
import { ColorPicker, IconPicker } from '../inputs/AppearancePickers.js';
import { FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';
import { FormSheet } from '../modals/FormSheet.js';

const NEW_CATEGORY = { name: '', color: ACCENT_COLORS.blue, icon: 'star' };

/** Edits `category`, or creates one when it holds only a `kind`. `onSaved` receives the id. */
export function CategorySheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { data: categories = [] } = useLiveQuery(categoriesQuery);
  const form = useForm({ defaultValues: { ...NEW_CATEGORY, ...category } });
  const [icon, color] = useWatch({ control: form.control, name: ['icon', 'color'] });

  function validateName(name) {
    if (foldText(name) === '') return t('categories.nameRequired');
    const isDuplicate = categories.some(
      (other) =>
        other.id !== category.id && other.kind === category.kind && foldText(other.name) === foldText(name),
    );
    return !isDuplicate || t('categories.nameTaken');
  }

  async function submitCategory(values) {
    const categoryId = await saveCategory(store, category, values);
    onSaved?.(categoryId);
  }

  return (
    <FormSheet
      title={t(category.id ? 'categories.edit' : 'categories.new')}
      form={form}
      onSubmit={submitCategory}
      onClose={onClose}
      testID="category-sheet"
    >
      <FormField
        component={TextField}
        control={form.control}
        name="name"
        rules={{ validate: validateName }}
        label={t('categories.name')}
        leading={<IconDisc icon={icon} color={color} size={32} />}
        maxLength={COLLECTIONS.categories.fields.name.maxLength}
        autoFocus={!category.id}
      />
      <FormField component={ColorPicker} control={form.control} name="color" />
      <FormField component={IconPicker} control={form.control} name="icon" />
    </FormSheet>
  );
}
