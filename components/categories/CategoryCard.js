import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { isFallbackCategory } from '../../services/repositories/categories.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { Card } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { Row } from '../common/Layout.js';

export function CategoryCard({ category, onEdit, onDelete }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, icon, color, entryCount, upcomingCount } = category;
  const settledText = t('categories.entryCount', { count: entryCount - upcomingCount });
  const upcomingText = t('categories.upcomingCount', { count: upcomingCount });
  const actions = (
    <Row gap="sm">
      {isFallbackCategory(category) ? null : (
        <IconOnlyButton
          icon="trash-outline"
          tone="danger"
          label={t('categories.deleteNamed', { name })}
          onPress={() => onDelete(category)}
        />
      )}
      <IconOnlyButton
        icon="create-outline"
        label={t('categories.editNamed', { name })}
        onPress={() => onEdit(category)}
      />
    </Row>
  );
  return (
    <Card style={styles.card} testID="category-card">
      <ListRow
        icon={icon}
        color={color}
        title={name}
        subtitle={upcomingCount > 0 ? `${settledText}\n${upcomingText}` : settledText}
        trailing={actions}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radius.card },
}));
