import { createStyleHook } from '../../hooks/useTheme.js';
import { Button } from '../buttons/Button.js';
import { AppText } from './AppText.js';
import { IconDisc } from './IconDisc.js';
import { Column } from './Layout.js';

/** `action` holds the props of the button that says what to do next. */
export function EmptyState({ icon, tone, title, message, action, testID, children }) {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.container} testID={testID}>
      <IconDisc icon={icon} size={72} tone={tone} />
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action ? <Button {...action} /> : null}
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: { padding: spacing.lg },
  text: { maxWidth: '100%' },
}));
