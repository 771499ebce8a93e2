import { useOpenScanner } from '../../hooks/useOpenScanner.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from './Touchable.js';

export function FloatingScanButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  return (
    <Touchable aria-label={t('common.openScanner')} style={styles.disc} onPress={openScanner}>
      <Icon name="qr-code" size={28} color="onBrand" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadow, spacing }) => ({
  disc: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    alignItems: 'center',
    width: 64,
    height: 64,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    ...shadow.brand,
  },
}));
