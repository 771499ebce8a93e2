import { memo, useEffect } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { categoriesQuery } from '../../services/repositories/categories.js';
import { Row } from '../common/Layout.js';
import { SelectField } from '../inputs/SelectField.js';

/** `type` and `categoryId` are null when unset. `onChange` receives the filters that change. */
export const EntryFilters = memo(function EntryFilters({ type, categoryId, onChange }) {
  const { t } = useTranslation();
  const { data = [] } = useLiveQuery(categoriesQuery);
  const typeLabels = t('transactions.typeGroups');
  const categories = data.filter(({ kind }) => !type || kind === type);
  const categoryOptions = categories.map(({ id, name, kind }) => {
    const isAmbiguous = categories.some((other) => other.name === name && other.kind !== kind);
    return { value: id, label: isAmbiguous ? `${name} (${typeLabels[kind]})` : name };
  });
  const selectedCategory = data.find(({ id }) => id === categoryId);
  const isSelectionDeleted = Boolean(categoryId) && data.length > 0 && !selectedCategory;

  useEffect(() => {
    if (isSelectionDeleted) onChange({ categoryId: null });
  }, [isSelectionDeleted, onChange]);

  function changeType(nextType) {
    const isCategoryKept = !nextType || selectedCategory?.kind === nextType;
    onChange({ type: nextType || null, categoryId: isCategoryKept ? categoryId : null });
  }

  return (
    <Row wrap gap="sm">
      <SelectField
        label={t('transactions.filters.type')}
        options={[
          { value: '', label: t('transactions.filters.allTypes') },
          ...Object.entries(typeLabels).map(([value, label]) => ({ value, label })),
        ]}
        value={type ?? ''}
        onChange={changeType}
        testID="type-filter"
      />
      <SelectField
        label={t('transactions.filters.category')}
        options={[{ value: '', label: t('transactions.filters.allCategories') }, ...categoryOptions]}
        value={categoryId ?? ''}
        onChange={(nextId) => onChange({ categoryId: nextId || null })}
        testID="category-filter"
      />
    </Row>
  );
});
