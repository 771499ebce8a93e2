import { memo, useDeferredValue, useState } from 'react';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { Column, Row } from '../common/Layout.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { ContributionHistory } from './ContributionHistory.js';
import { ContributionSheet } from './ContributionSheet.js';
import { DeleteDreamButton } from './DeleteDreamButton.js';
import { ArchiveButton } from './DreamActions.js';
import { EditDreamSheet } from './EditDreamSheet.js';
import { PlanCard } from './PlanCard.js';
import { ProgressCard } from './ProgressCard.js';
import { SavingsChart } from './SavingsChart.js';
import { useDreamTexts } from './useDreamTexts.js';
import { WhatIfCard } from './WhatIfCard.js';

function FooterButtons({ dream, onOpen }) {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      {dream.savedCents > 0 ? (
        <Button
          variant="neutral"
          icon="remove"
          label={t('dreams.withdrawal.action')}
          onPress={() => onOpen({ kind: 'withdrawal' })}
        />
      ) : null}
      <Column flex={1}>
        {dream.isArchived ? (
          <ArchiveButton dream={dream} />
        ) : (
          <Button icon="add" label={t('dreams.deposit.action')} onPress={() => onOpen({ kind: 'deposit' })} />
        )}
      </Column>
    </Row>
  );
}

const LowerSections = memo(function LowerSections({ dream, onEdit, onShowMore }) {
  return (
    <>
      {dream.targetDate || dream.contributions.length > 0 ? <SavingsChart dream={dream} /> : null}
      {dream.status === 'active' ? <WhatIfCard dream={dream} /> : null}
      <ContributionHistory dream={dream} onEdit={onEdit} onShowMore={onShowMore} />
      {dream.isArchived ? null : <ArchiveButton dream={dream} />}
      <DeleteDreamButton dream={dream} />
    </>
  );
});

export function DreamDetail({ dream, onShowMore }) {
  const { t } = useTranslation();
  const { dateText } = useDreamTexts(dream);
  const refresh = usePullToRefresh();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const [sheetProps, setSheetProps] = useState(null);
  // The lower sections render at low priority, so that they never delay the figures above them.
  const deferredDream = useDeferredValue(dream, null);

  const editButton = (
    <IconOnlyButton
      icon="create-outline"
      tone="onBrand"
      label={t('dreams.editor.edit')}
      onPress={() => setIsEditorOpen(true)}
    />
  );
  return (
    <Screen
      testID="dream-detail"
      header={<ScreenHeader title={dream.title} subtitle={dateText} actions={editButton} />}
      footer={<FooterButtons dream={dream} onOpen={setSheetProps} />}
      refresh={refresh}
    >
      <ProgressCard dream={dream} />
      {dream.status === 'active' ? <PlanCard dream={dream} /> : null}
      {deferredDream ? (
        <LowerSections dream={deferredDream} onEdit={setSheetProps} onShowMore={onShowMore} />
      ) : null}
      {isEditorOpen ? <EditDreamSheet dream={dream} onClose={() => setIsEditorOpen(false)} /> : null}
      {sheetProps ? (
        <ContributionSheet dream={dream} {...sheetProps} onClose={() => setSheetProps(null)} />
      ) : null}
    </Screen>
  );
}
