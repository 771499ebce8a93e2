import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';

/** Returns the calendar date `value` in the app's format, or a prompt when it is null. */
export function useDateText(value) {
  const { t, formatDate } = useTranslation();
  return value ? formatDate(value) : t('common.chooseDate');
}

/** The visible content of a date input. */
export function DateValue({ value }) {
  const styles = useStyles();
  const text = useDateText(value);
  return (
    <Row flex={1} gap="xs" justify="space-between" style={styles.row}>
      <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
      <Icon name="calendar-outline" />
    </Row>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ row: { paddingRight: spacing.sm } }));
