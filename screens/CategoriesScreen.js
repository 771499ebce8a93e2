import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { useState } from 'react';
import { IconOnlyButton } from '../components/buttons/IconOnlyButton.js';
import { CategoryCard } from '../components/categories/CategoryCard.js';
import { CategorySheet } from '../components/categories/CategorySheet.js';
import { DeleteCategoryDialog } from '../components/categories/DeleteCategoryDialog.js';
import { Column } from '../components/common/Layout.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ChipGroup } from '../components/inputs/ChipGroup.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { categoriesQuery } from '../services/repositories/categories.js';

export default function CategoriesScreen() {
  const { t } = useTranslation();
  const query = useLiveQuery(categoriesQuery, { today: useToday() });
  const [kind, setKind] = useState('expense');
  const [categoryToEdit, setCategoryToEdit] = useState(null);
  const [categoryToDelete, setCategoryToDelete] = useState(null);
  const addButton = (
    <IconOnlyButton
      icon="add"
      tone="onBrand"
      label={t('categories.new')}
      onPress={() => setCategoryToEdit({ kind })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('categories.title')} actions={addButton} />}
      testID="categories-screen"
    >
      <ChipGroup
        isSegmented
        isLabelHidden
        label={t('transactions.fields.type')}
        options={['expense', 'income'].map((value) => ({
          value,
          label: t(`transactions.typeGroups.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <Column>
        <QueryBoundary query={query}>
          {(categories) =>
            categories
              .filter((category) => category.kind === kind)
              .map((category) => (
                <CategoryCard
                  key={category.id}
                  category={category}
                  onEdit={setCategoryToEdit}
                  onDelete={setCategoryToDelete}
                />
              ))
          }
        </QueryBoundary>
      </Column>
      {categoryToEdit ? (
        <CategorySheet category={categoryToEdit} onClose={() => setCategoryToEdit(null)} />
      ) : null}
      {categoryToDelete ? (
        <DeleteCategoryDialog
          category={categoryToDelete}
          fallbackName={query.data?.find(({ id }) => id === FALLBACK_CATEGORY_IDS[kind]).name}
          onClose={() => setCategoryToDelete(null)}
        />
      ) : null}
    </Screen>
  );
}
