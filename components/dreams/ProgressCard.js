import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { Notice } from '../common/Notice.js';
import { DreamProgressBar } from './DreamProgressBar.js';
import { useDreamTexts } from './useDreamTexts.js';

// From R$ 1.000.000,00 the display size no longer fits beside the icon on a small phone.
const LONG_AMOUNT_CENTS = 100_000_000;

export function ProgressCard({ dream }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { percentText, targetText, remainingText } = useDreamTexts(dream);
  return (
    <Card testID="dream-progress">
      <Row>
        <IconDisc icon={dream.icon} color={dream.color} size={56} />
        <Column flex={1} gap="none">
          <Money
            testID="dream-saved"
            cents={dream.savedCents}
            variant={dream.savedCents < LONG_AMOUNT_CENTS ? 'display' : 'headline'}
            maxFontSizeMultiplier={1.2}
          />
          <AppText color="textSecondary">{targetText}</AppText>
        </Column>
      </Row>
      <DreamProgressBar dream={dream} height={14} />
      <Row justify="space-between" wrap>
        <AppText variant="subtitle">{remainingText}</AppText>
        <AppText variant="subtitle" color={dream.remainingCents === 0 ? 'success' : 'primary'}>
          {percentText}
        </AppText>
      </Row>
      {dream.status === 'achieved' ? (
        <Notice tone="success" icon="trophy" message={t('dreams.status.achieved')} />
      ) : null}
      {dream.isArchived ? <Notice icon="archive" message={t('dreams.status.archived')} /> : null}
      {dream.overdrawnCents > 0 ? (
        <Notice
          tone="warning"
          message={t('dreams.status.overdrawn', { amount: formatMoney(dream.overdrawnCents) })}
        />
      ) : null}
    </Card>
  );
}
