import { useState } from 'react';
import { Button } from '../components/buttons/Button.js';
import { FloatingScanButton } from '../components/buttons/FloatingScanButton.js';
import { Card } from '../components/cards/Card.js';
import { AppText } from '../components/common/AppText.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { FeatureGate } from '../components/common/FeatureGate.js';
import { Column, Row } from '../components/common/Layout.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ListCard } from '../components/shopping/ListCard.js';
import { ListUpgradeSheet } from '../components/shopping/ListUpgradeSheet.js';
import { NewListSheet } from '../components/shopping/NewListSheet.js';
import { ShoppingShortcuts } from '../components/shopping/ShoppingShortcuts.js';
import { useEntitlements } from '../hooks/useEntitlements.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { shoppingListsQuery } from '../services/repositories/shoppingLists.js';

export default function ShoppingScreen({ navigation }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const listsQuery = useLiveQuery(shoppingListsQuery);
  const [isCreating, setIsCreating] = useState(false);
  const CreationSheet = useEntitlements().canUse('shoppingLists') ? NewListSheet : ListUpgradeSheet;
  const startCreation = () => setIsCreating(true);
  const openList = (listId) => navigation.navigate('ShoppingList', { listId });

  const emptyState = (
    <FeatureGate feature="shoppingLists">
      <Card>
        <EmptyState
          icon="list"
          title={t('shopping.noLists.title')}
          message={t('shopping.noLists.message')}
          action={{ label: t('shopping.noLists.action'), onPress: startCreation }}
        />
      </Card>
    </FeatureGate>
  );

  return (
    <Screen
      testID="shopping-screen"
      header={
        <ScreenHeader icon="cart" title={t('common.tabs.Shopping')} subtitle={t('shopping.subtitle')} />
      }
      floatingButton={<FloatingScanButton />}
      refresh={refresh}
    >
      <Column>
        <Row justify="space-between">
          <AppText role="heading" variant="title">
            {t('shopping.myLists')}
          </AppText>
          <Button variant="tinted" icon="add" label={t('shopping.newList')} onPress={startCreation} />
        </Row>
        <QueryBoundary query={listsQuery}>
          {(lists) =>
            lists.length === 0
              ? emptyState
              : lists.map((list) => <ListCard key={list.id} list={list} onPress={() => openList(list.id)} />)
          }
        </QueryBoundary>
      </Column>
      <ShoppingShortcuts />
      {isCreating ? <CreationSheet onCreated={openList} onClose={() => setIsCreating(false)} /> : null}
    </Screen>
  );
}
