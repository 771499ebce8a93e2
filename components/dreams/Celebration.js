import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column } from '../common/Layout.js';
import { Overlay } from '../modals/Overlay.js';
import { Confetti } from './Confetti.js';

/** iOS cannot present a Modal while a sheet is closing, so there it is a view above the navigator. */
function CelebrationLayer({ children, ...overlayProps }) {
  const styles = useStyles();
  if (Platform.OS !== 'ios') return <Overlay {...overlayProps}>{children}</Overlay>;
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onAccessibilityEscape={overlayProps.onClose}
    >
      {children}
    </View>
  );
}

export function Celebration({ dream, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const isMotionReduced = useReducedMotion();
  const title = t('dreams.celebration.title');

  useAnnouncement(title);
  useEffect(() => {
    if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <CelebrationLayer label={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content} testID="dream-celebration">
        <Card style={styles.card}>
          <Column align="center">
            <IconDisc icon={dream.icon} color={dream.color} size={104} />
            <AppText role="heading" variant="headline" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('dreams.celebration.message', {
                title: dream.title,
                amount: formatMoney(dream.targetAmountCents),
              })}
            </AppText>
          </Column>
          <Button icon="trophy" label={t('dreams.celebration.close')} onPress={onClose} />
        </Card>
      </ScrollView>
      {isMotionReduced ? null : <Confetti />}
    </CelebrationLayer>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: { width: '100%', maxWidth: 400, gap: spacing.xxl, padding: spacing.xxl },
}));
