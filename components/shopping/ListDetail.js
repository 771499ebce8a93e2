import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useItemComposer } from '../../hooks/useItemComposer.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Screen } from '../common/Screen.js';
import { ItemChecklist } from './ItemChecklist.js';
import { ItemInput } from './ItemInput.js';
import { HistorySuggestions, PastePreview, SearchSuggestions } from './ItemSuggestions.js';
import { ListHeader } from './ListHeader.js';
import { ListUpgradeSheet } from './ListUpgradeSheet.js';

export function ListDetail({ list }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const canAddItems = useEntitlements().canUse('shoppingLists');
  const composer = useItemComposer(list);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const toggleHistory = () => setIsHistoryOpen(!isHistoryOpen);

  function renderSuggestions() {
    const { text, typedItems, addItems, submitText } = composer;
    if (typedItems.length > 1) return <PastePreview items={typedItems} onSubmit={submitText} />;
    if (typedItems.length === 1)
      return <SearchSuggestions text={text} typedItem={typedItems[0]} onAdd={addItems} />;
    return isHistoryOpen && <HistorySuggestions listItems={list.items} onAdd={addItems} />;
  }
  const suggestions = canAddItems && renderSuggestions();

  function renderFooter() {
    if (suggestions)
      return !composer.text && <Button label={t('shopping.backToList')} onPress={toggleHistory} />;
    const openComparison = () => navigation.navigate('PriceComparison', { listId: list.id });
    return (
      list.items.length > 0 && (
        <Button
          icon="pricetags"
          label={t('shopping.compare')}
          testID="compare-prices-button"
          onPress={openComparison}
        />
      )
    );
  }

  const historyAction = {
    variant: 'tinted',
    icon: 'time-outline',
    label: t('shopping.emptyList.action'),
    onPress: toggleHistory,
  };
  const emptyState = (
    <EmptyState
      icon="basket-outline"
      title={t('shopping.emptyList.title')}
      message={canAddItems && t('shopping.emptyList.message')}
      action={canAddItems && historyAction}
    />
  );

  return (
    <Screen
      isScrollable={false}
      testID="shopping-list-screen"
      header={<ListHeader list={list} />}
      footer={renderFooter()}
    >
      <View style={styles.input}>
        {canAddItems ? (
          <ItemInput composer={composer} isHistoryOpen={isHistoryOpen} onToggleHistory={toggleHistory} />
        ) : (
          <Button
            variant="tinted"
            icon="lock-closed"
            label={t('shopping.input.label')}
            onPress={() => setIsUpgradeOpen(true)}
          />
        )}
      </View>
      {suggestions ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={{ marginBottom: composer.text ? bottom : 0 }}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions}
        </ScrollView>
      ) : (
        <ItemChecklist items={list.items} emptyState={emptyState} />
      )}
      {isUpgradeOpen ? <ListUpgradeSheet onClose={() => setIsUpgradeOpen(false)} /> : null}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  input: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
  suggestions: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
}));
