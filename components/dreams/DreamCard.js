import { memo } from 'react';
import { Divider } from 'react-native-paper';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { TitleRow } from '../cards/TitleRow.js';
import { Row } from '../common/Layout.js';
import { ArchiveButton, PinButton } from './DreamActions.js';
import { DreamSummary } from './DreamSummary.js';
import { useDreamTexts } from './useDreamTexts.js';

/** Takes the Dream's fields as props, so that a reloaded list renders only the cards that changed. */
export const DreamCard = memo(function DreamCard({ onContribute, ...dream }) {
  const { t } = useTranslation();
  const { remainingText } = useDreamTexts(dream);
  const actions = dream.isArchived ? (
    <ArchiveButton dream={dream} />
  ) : (
    <Row gap="sm">
      <PinButton dream={dream} />
      <Button
        variant="tinted"
        icon="add"
        label={t('dreams.deposit.action')}
        onPress={() => onContribute(dream.id)}
      />
    </Row>
  );
  return (
    <Card testID="dream-card">
      <DreamSummary dream={dream} />
      <Divider bold />
      <Row>
        <TitleRow
          title={remainingText}
          titleVariant="label"
          titleColor={dream.remainingCents === 0 ? 'success' : 'textSecondary'}
          trailing={actions}
        />
      </Row>
    </Card>
  );
});
