import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { DiscardDialog } from './DiscardDialog.js';
import { Overlay } from './Overlay.js';

/** A bottom sheet, shown while mounted. While `isDirty`, closing it asks first. */
export function Sheet({ title, isDirty = false, footer, onClose, testID, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);
  const requestClose = () => (isDirty ? setIsDiscardPromptOpen(true) : onClose());
  return (
    <Overlay label={title} justify="flex-end" onClose={requestClose}>
      <View style={[styles.sheet, { paddingBottom: bottom }]} testID={testID}>
        <Row justify="space-between" style={styles.titleRow}>
          <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <IconOnlyButton
            icon="close"
            tone="textSecondary"
            label={t('common.close')}
            onPress={requestClose}
          />
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {isDiscardPromptOpen ? (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscardPromptOpen(false)} />
      ) : null}
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  titleRow: { paddingTop: spacing.md, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
