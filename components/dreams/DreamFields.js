import { COLLECTIONS } from '@sobrou/domain/collections';
import { parseAmountCents } from '@sobrou/domain/money';
import { collapseWhitespace } from '@sobrou/domain/text';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { ColorPicker, IconPicker } from '../inputs/AppearancePickers.js';
import { DateField } from '../inputs/DateField.js';
import { createRequiredRules, FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';

/** Converts the values of `DreamFields` to the fields of a Dream. */
export function parseDreamValues({ title, targetAmount, targetDate, icon, color }) {
  const targetAmountCents = parseAmountCents(targetAmount);
  return { title: collapseWhitespace(title), targetAmountCents, targetDate, icon, color };
}

/** The fields shared by creating and editing. `children` follow the target amount. */
export function DreamFields({ control, dateHint, children }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <FormField
        component={TextField}
        control={control}
        name="title"
        rules={createRequiredRules(t('dreams.editor.titleRequired'))}
        label={t('dreams.editor.title')}
        placeholder={t('dreams.editor.titlePlaceholder')}
        maxLength={COLLECTIONS.dreams.fields.title.maxLength}
      />
      <AmountFormField
        control={control}
        name="targetAmount"

        label={t('dreams.editor.targetAmount')}
      />
      {children}
      <FormField
        component={DateField}
        control={control}
        name="targetDate"
        label={t('dreams.editor.targetDate')}
        hint={dateHint}
        minDate={today}
        isOptional
      />
      <FormField component={ColorPicker} control={control} name="color" />
      <FormField component={IconPicker} control={control} name="icon" />
    </>
  );
}
