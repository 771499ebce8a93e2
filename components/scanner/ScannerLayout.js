import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, ThemeContext, useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { THEMES } from '../../utils/theme.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppSnackbar } from '../common/AppSnackbar.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';

/** Dark bars above and below `children`, all over a full-screen `camera`. */
export function ScannerLayout({ camera, headerAction, overlay, footer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen} testID="scanner">
      {camera}
      <Row style={[styles.bar, { paddingTop: top + spacing.lg }]}>
        <IconOnlyButton
          icon="arrow-back"
          tone="onBrand"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="headline"
          color="onBrand"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {t('receipts.scanner.title')}
        </AppText>
        {headerAction}
      </Row>
      <Column flex={1} gap="none">
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {overlay}
        <AppSnackbar bottomOffset={spacing.lg} />
      </Column>
      <ThemeContext value={THEMES.dark}>
        <Column style={[styles.bar, { paddingBottom: bottom + spacing.lg }]}>{footer}</Column>
      </ThemeContext>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.camera },
  bar: { padding: spacing.lg, backgroundColor: colors.cameraOverlay },
  title: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
}));
