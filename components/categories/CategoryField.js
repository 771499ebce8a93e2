import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { frequentCategoriesQuery } from '../../services/repositories/categories.js';
import { Chip } from '../inputs/Chip.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { CategorySheet } from './CategorySheet.js';

const COLLAPSED_COUNT = 5;

/** Chooses a category of `kind`, frequent ones first. A `value` that was deleted shows as "Other". */
export function CategoryField({ kind, value, onChange, hint }) {
  const { t, describeError } = useTranslation();
  const { data = [], error } = useLiveQuery(frequentCategoriesQuery, { today: useToday() });
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreating, setIsCreating] = useState(false);

  const categories = data.filter((category) => category.kind === kind);
  const selectedId = categories.some(({ id }) => id === value) ? value : FALLBACK_CATEGORY_IDS[kind];
  const options = categories
    .filter(({ id }, index) => isExpanded || index < COLLAPSED_COUNT || id === selectedId)
    .map(({ id, name, icon }) => ({ value: id, label: name, icon }));
  return (
    <>
      <ChipGroup
        label={t('categories.category')}
        error={error && describeError(error)}
        hint={hint}
        options={options}
        value={selectedId}
        onChange={onChange}
      >
        {options.length < categories.length ? (
          <Chip icon="chevron-down" label={t('categories.showAll')} onPress={() => setIsExpanded(true)} />
        ) : (
          <Chip icon="add" label={t('categories.new')} onPress={() => setIsCreating(true)} />
        )}
      </ChipGroup>
      {isCreating ? (
        <CategorySheet category={{ kind }} onSaved={onChange} onClose={() => setIsCreating(false)} />
      ) : null}
    </>
  );
}
