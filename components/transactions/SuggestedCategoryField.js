import { foldText } from '@sobrou/domain/text';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { categorySuggestionQuery } from '../../services/repositories/transactionEditor.js';
import { findCategoryIdByKeyword } from '../../utils/categoryKeywords.js';
import { getDefaultCategoryId } from '../../utils/entryForm.js';
import { CategoryField } from '../categories/CategoryField.js';

/**
 * The category of a new entry: the user's choice, else the one last used with its note, else the one that
 * a keyword in the note indicates, else that of a longer note with this prefix, else the most frequent one.
 */
export function SuggestedCategoryField({ form: { control, setValue }, type, categories }) {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'note' });
  const { data: previousEntry } = useLiveQuery(categorySuggestionQuery, { note, type });
  const [chosenId, setChosenId] = useState(null);
  const keywordCategoryId = findCategoryIdByKeyword(
    note,
    categories.filter(({ kind }) => kind === type),
  );
  const isPrefixMatch = previousEntry && foldText(previousEntry.note) !== foldText(note);
  const suggestion = isPrefixMatch && keywordCategoryId ? null : previousEntry;
  const categoryId =
    chosenId ?? suggestion?.categoryId ?? keywordCategoryId ?? getDefaultCategoryId(categories, type);

  useEffect(() => setValue('categoryId', categoryId), [categoryId, setValue]);

  const hint = suggestion
    ? t('transactions.fields.suggestedCategory', { note: suggestion.note })
    : keywordCategoryId && t('transactions.fields.keywordCategory');
  return (
    <CategoryField kind={type} value={categoryId} hint={chosenId ? null : hint} onChange={setChosenId} />
  );
}
