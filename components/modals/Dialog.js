import { ScrollView } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Overlay } from './Overlay.js';

/**
 * A question, shown while mounted. `actions` are `Button` props; a button that calls `onClose` follows them.
 * iOS presents one modal per parent, so a dialog over a sheet is rendered among that sheet's children.
 */
export function Dialog({
  icon = 'help-circle',
  tone,
  title,
  message,
  actions = [],
  closeLabel,
  onClose,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay label={title} justify="center" onClose={onClose}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <EmptyState icon={icon} tone={tone} title={title} message={message} />
        {children}
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button variant="neutral" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
}));
