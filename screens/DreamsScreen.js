import { sumSavedCents } from '@sobrou/domain/dreams/progress';
import { useState } from 'react';
import { IconOnlyButton } from '../components/buttons/IconOnlyButton.js';
import { AppText } from '../components/common/AppText.js';
import { Column } from '../components/common/Layout.js';
import { Money } from '../components/common/Money.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ContributionSheet } from '../components/dreams/ContributionSheet.js';
import { DreamList, DreamListSkeleton } from '../components/dreams/DreamList.js';
import { DreamsEmptyState } from '../components/dreams/DreamsEmptyState.js';
import { NewDreamSheet } from '../components/dreams/NewDreamSheet.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { dreamListQuery } from '../services/repositories/dreams.js';

function DreamsHeader({ dreams, onCreate }) {
  const { t } = useTranslation();
  const createButton = (
    <IconOnlyButton icon="add" tone="onBrand" label={t('dreams.editor.create')} onPress={onCreate} />
  );
  return (
    <ScreenHeader icon="star" title={t('common.tabs.Dreams')} actions={createButton}>
      {dreams?.length > 0 ? (
        <Column gap="none">
          <AppText variant="label" color="onBrand" maxFontSizeMultiplier={1.2}>
            {t('dreams.totalSaved')}
          </AppText>
          <Money
            testID="dreams-total"
            cents={sumSavedCents(dreams)}
            variant="display"
            color="onBrand"
            maxFontSizeMultiplier={1.2}
          />
          <AppText variant="small" color="onBrand" maxFontSizeMultiplier={1.2}>
            {t('dreams.balanceNote')}
          </AppText>
        </Column>
      ) : null}
    </ScreenHeader>
  );
}

export default function DreamsScreen() {
  const query = useLiveQuery(dreamListQuery, { today: useToday() });
  const [newDreamProps, setNewDreamProps] = useState(null);
  const [selectedDreamId, setSelectedDreamId] = useState(null);
  const selectedDream = query.data?.find(({ id }) => id === selectedDreamId);
  const openNewDream = (suggestionKey) => setNewDreamProps({ suggestionKey });

  return (
    <Screen
      testID="dreams-screen"
      isScrollable={false}
      header={<DreamsHeader dreams={query.data} onCreate={openNewDream} />}
    >
      <QueryBoundary query={query} skeleton={<DreamListSkeleton />}>
        {(dreams) =>
          dreams.length > 0 ? (
            <DreamList dreams={dreams} onContribute={setSelectedDreamId} />
          ) : (
            <DreamsEmptyState onCreate={openNewDream} />
          )
        }
      </QueryBoundary>
      {newDreamProps ? <NewDreamSheet {...newDreamProps} onClose={() => setNewDreamProps(null)} /> : null}
      {selectedDream ? (
        <ContributionSheet dream={selectedDream} kind="deposit" onClose={() => setSelectedDreamId(null)} />
      ) : null}
    </Screen>
  );
}
