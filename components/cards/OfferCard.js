import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../buttons/Button.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice } from '../common/Notice.js';
import { Card } from './Card.js';

/** A suggestion with two answers: declining awaits `onDecline()`, accepting shows `renderSheet(onClose)`. */
export function OfferCard({
  declineLabel,
  acceptLabel,
  acceptVariant,
  onDecline,
  renderSheet,
  children,
  testID,
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const declineAction = useAsyncAction(onDecline);
  return (
    <Card testID={testID}>
      {children}
      <ErrorNotice error={declineAction.error} />
      <Row gap="sm" align="stretch">
        <Button variant="text" label={declineLabel} onPress={declineAction.run} />
        <Button flex={1} variant={acceptVariant} label={acceptLabel} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen ? renderSheet(() => setIsSheetOpen(false)) : null}
    </Card>
  );
}
