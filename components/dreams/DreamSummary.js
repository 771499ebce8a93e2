import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { DreamProgressBar } from './DreamProgressBar.js';
import { useDreamTexts } from './useDreamTexts.js';

/** A Dream's title and progress, which opens its detail. */
export function DreamSummary({ dream, isCompact = false }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { dateText, percentText, targetText, remainingText } = useDreamTexts(dream);
  const isAchieved = dream.status === 'achieved';
  return (
    <Touchable testID="dream-summary" onPress={() => navigation.navigate('Dream', { dreamId: dream.id })}>
      <Column gap={isCompact ? 'sm' : 'md'}>
        <Row>
          <IconDisc icon={dream.icon} color={dream.color} size={isCompact ? 40 : 50} />
          <Column flex={1} gap="none">
            <AppText variant={isCompact ? 'subtitle' : 'title'}>{dream.title}</AppText>
            <AppText variant="small" color={dream.isOverdue && !isCompact ? 'warning' : 'textSecondary'}>
              {isCompact ? remainingText : dateText}
            </AppText>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
        <DreamProgressBar dream={dream} height={isCompact ? 8 : 10} />
        <Row gap="xs">
          <Row wrap flex={1} gap="xs" align="baseline">
            <Money cents={dream.savedCents} variant={isCompact ? 'label' : 'subtitle'} />
            <AppText variant="small" color="textSecondary">
              {targetText}
            </AppText>
          </Row>
          {isAchieved ? <Icon name="trophy" size={16} color="success" /> : null}
          <AppText variant="label" color={isAchieved ? 'success' : 'primary'}>
            {percentText}
          </AppText>
        </Row>
        {dream.overdrawnCents > 0 ? (
          <AppText variant="small" color="warning">
            {t('dreams.checkWithdrawals')}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}
