import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { categorySuggestionQuery } from '../../services/repositories/transactionEditor.js';
import { CategoryField } from '../categories/CategoryField.js';

/** The category of a new entry: the user's choice, else the one last used with its note, else `defaultId`. */
export function SuggestedCategoryField({ form: { control, setValue }, type, defaultId }) {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'note' });
  const { data: suggestion } = useLiveQuery(categorySuggestionQuery, { note, type });
  const [chosenId, setChosenId] = useState(null);
  const categoryId = chosenId ?? suggestion?.categoryId ?? defaultId;

  useEffect(() => setValue('categoryId', categoryId), [categoryId, setValue]);

  const hint =
    suggestion && !chosenId ? t('transactions.fields.suggestedCategory', { note: suggestion.note }) : null;
  return <CategoryField kind={type} value={categoryId} hint={hint} onChange={setChosenId} />;
}
