import { createStyleHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { Price } from './Price.js';

export function TotalSummary({ title, subtitle, totalCents }) {
  const styles = useStyles();
  return (
    <Row style={styles.summary}>
      <Column flex={1} gap="none">
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
      <Price cents={totalCents} variant="title" color="primary" />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  summary: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.primaryTint },
}));
