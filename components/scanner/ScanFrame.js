import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { THEMES } from '../../utils/theme.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((position, index) => ({ ...position, transform: [{ rotate: `${index * 90}deg` }] }));

/** The aiming guide over the camera. A hidden hint keeps its space, so the frame does not move. */
export function ScanFrame({ isHintHidden }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column align="center" gap="xl" testID="scan-frame">
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
      <View aria-hidden={isHintHidden} style={[styles.hint, isHintHidden && styles.hidden]}>
        <AppText color="onBrand" align="center">
          {t('receipts.scanner.hint')}
        </AppText>
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  frame: { width: 250, height: 250 },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radius.card,
    borderColor: THEMES.dark.colors.primary,
  },
  hidden: { opacity: 0 },
  hint: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.section,
    backgroundColor: colors.cameraOverlay,
  },
}));
