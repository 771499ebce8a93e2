import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { isOccurrence } from '@sobrou/domain/transactions/series';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getDefaultCategoryId } from '../../utils/entryForm.js';
import { CategoryField } from '../categories/CategoryField.js';
import { Notice } from '../common/Notice.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { FormField } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';
import { LinkedReceiptSection } from '../receipts/LinkedReceiptSection.js';
import { EntryDateField } from './EntryDateField.js';
import { EntryTypeField } from './EntryTypeField.js';
import { ReceiptLinkField } from './ReceiptLinkField.js';
import { ScheduleFields } from './ScheduleFields.js';
import { SeriesSummary } from './SeriesSummary.js';
import { SuggestedCategoryField } from './SuggestedCategoryField.js';

// Reserves the line of the formatted amount, so that the categories do not move when typing starts.
const BLANK_HINT = '\u00a0';

function selectAmountLabel(entry, scheduleMode, amountBasis) {
  if (entry?.installmentCount) return 'installmentAmount';
  return scheduleMode === 'installments' ? amountBasis : 'amount';
}

function DetailFields({ form, entry, categories, type, scheduleMode, receiptId }) {
  const { t } = useTranslation();
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const isRecurring = scheduleMode === 'recurring' || (entry && isOccurrence(entry));
  return (
    <>
      {entry ? (
        <FormField component={CategoryField} control={control} name="categoryId" kind={type} />
      ) : (
        <SuggestedCategoryField key={type} form={form} type={type} categories={categories} />
      )}
      <FormField
        component={TextField}
        control={control}
        name="note"
        label={t('transactions.fields.note')}
        placeholder={t(`transactions.fields.notePlaceholder.${type}`)}
        maxLength={COLLECTIONS.transactions.fields.note.maxLength}
        enterKeyHint="done"
        testID="entry-note"
      />
      <FormField component={EntryDateField} control={control} name="date" />
      {entry?.seriesId ? (
        <SeriesSummary entry={entry} />
      ) : (
        <ScheduleFields control={control} mode={scheduleMode} hasReceipt={Boolean(receiptId)} />
      )}
      {type === 'expense' && !entry?.receiptId && !isRecurring ? (
        <FormField component={ReceiptLinkField} control={control} name="receiptId" date={date} />
      ) : null}
      {receiptId ? <LinkedReceiptSection receiptId={receiptId} /> : null}
    </>
  );
}

/** The editor's fields. `entry` is null for a new one. */
export const EntryFields = memo(function EntryFields({ form, entry, categories }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [type, scheduleMode, amountBasis, receiptId] = useWatch({
    control,
    name: ['type', 'scheduleMode', 'amountBasis', 'receiptId'],
  });
  const isOpeningBalance = Boolean(entry?.isOpeningBalance);

  function changeType(nextType) {
    const defaultId = isOpeningBalance
      ? FALLBACK_CATEGORY_IDS[nextType]
      : getDefaultCategoryId(categories, nextType);
    // Nothing has been typed yet when only the type of a new entry changes.
    const options = { shouldDirty: Boolean(entry) };
    if (nextType !== type)
      setValue('categoryId', nextType === entry?.type ? entry.categoryId : defaultId, options);
    setValue('type', nextType, options);
  }

  return (
    <>
      {receiptId || entry?.seriesId ? null : (
        <EntryTypeField isOpeningBalance={isOpeningBalance} value={type} onChange={changeType} />
      )}
      <AmountFormField
        control={control}

        label={t(`transactions.fields.${selectAmountLabel(entry, scheduleMode, amountBasis)}`)}
        hint={BLANK_HINT}
        autoFocus={!entry}
        isLarge
        testID="entry-amount"
      />
      {isOpeningBalance ? (
        <>
          <FormField component={EntryDateField} control={control} name="date" />
          <Notice message={t('transactions.openingBalance.explanation')} />
        </>
      ) : (
        <DetailFields {...{ form, entry, categories, type, scheduleMode, receiptId }} />
      )}
    </>
  );
});
