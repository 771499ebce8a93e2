import { createStyleHook } from '../../hooks/useTheme.js';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';

/** One `ListRow` as a pressable card. */
export function RowCard({ onPress, testID, ...rowProps }) {
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={onPress} testID={testID}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  card: { paddingVertical: spacing.xs, borderRadius: radius.card },
}));
