import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column } from '../common/Layout.js';
import { Confetti } from './Confetti.js';

/** A view above the navigator instead of a Modal, which iOS cannot present while a sheet is closing. */
export function Celebration({ dream, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const isMotionReduced = useReducedMotion();
  const title = t('dreams.celebration.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      testID="dream-celebration"
      style={StyleSheet.absoluteFill}
    >
      <ScrollView contentContainerStyle={styles.backdrop}>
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
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  card: { width: '100%', maxWidth: 400, gap: spacing.xxl, padding: spacing.xxl },
}));
