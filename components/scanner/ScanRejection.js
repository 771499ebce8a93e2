import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { Card } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';

/** Says why a code or photo is unusable. It floats, so the frame does not move while the user aims. */
export function ScanRejection({ title, cause }) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.card} testID="scan-rejection">
      <ListRow icon="alert" tone="danger" title={title} subtitle={cause} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
}));
