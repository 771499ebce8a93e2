import { memo } from 'react';
import { Divider } from 'react-native-paper';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { ArchiveButton, PinButton } from './DreamActions.js';
import { DreamSummary } from './DreamSummary.js';
import { useDreamTexts } from './useDreamTexts.js';

/** Takes the Dream's fields as props, so that a reloaded list renders only the cards that changed. */
export const DreamCard = memo(function DreamCard({ onContribute, ...dream }) {
  const { t } = useTranslation();
  const { remainingText } = useDreamTexts(dream);
  return (
    <Card testID="dream-card">
      <DreamSummary dream={dream} />
      <Divider bold />
      <Row gap="sm">
        <Column flex={1}>
          <AppText variant="label" color={dream.remainingCents === 0 ? 'success' : 'textSecondary'}>
            {remainingText}
          </AppText>
        </Column>
        {dream.isArchived ? (
          <ArchiveButton dream={dream} />
        ) : (
          <>
            <PinButton dream={dream} />
            <Button
              variant="tinted"
              icon="add"
              label={t('dreams.deposit.action')}
              onPress={() => onContribute(dream.id)}
            />
          </>
        )}
      </Row>
    </Card>
  );
});
