import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { categoriesQuery } from '../../services/repositories/categories.js';
import { Card } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { CategoryField } from '../categories/CategoryField.js';
import { AppText } from '../common/AppText.js';

/** The expense's category as one row, which leaves room for the items. Pressing it shows the choices. */
export function ReceiptCategoryCard({ categoryId, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const category = useLiveQuery(categoriesQuery).data?.find(({ id }) => id === categoryId);

  if (isEditing) {
    return (
      <Card>
        <CategoryField
          kind="expense"
          value={categoryId}
          hint={t('receipts.preview.categoryHint')}
          onChange={onChange}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.collapsed} testID="receipt-category" onPress={() => setIsEditing(true)}>
      <ListRow
        icon={category?.icon ?? 'pricetag'}
        color={category?.color}
        title={category?.name}
        subtitle={t('categories.category')}
        trailing={
          <AppText variant="label" color="primary">
            {t('receipts.preview.changeCategory')}
          </AppText>
        }
      />
    </Card>
  );
}

const useStyles = createStyleHook(() => ({ collapsed: { paddingVertical: 0 } }));
