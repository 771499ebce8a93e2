import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { HeaderSurface } from '../common/HeaderSurface.js';
import { Row } from '../common/Layout.js';
import { MonthStepper } from '../inputs/MonthStepper.js';
import { SearchField } from '../inputs/SearchField.js';
import { OptionsSheet } from './OptionsSheet.js';

function EntrySearchField({ searchText, onChange }) {
  const { t } = useTranslation();
  useBackButton(useIsFocused(), () => onChange({ searchText: null }));
  return (
    <SearchField
      autoFocus
      label={t('transactions.search.label')}
      value={searchText}
      onChange={(text) => onChange({ searchText: text })}
      testID="search-input"
    />
  );
}

/** Shows the month stepper, or the search field while `searchText` is not null. */
export function TransactionsHeader({ monthKey, searchText, onChange }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isSearching = searchText !== null;
  return (
    <HeaderSurface>
      <Row justify="space-between">
        <AppText role="heading" variant="headline" color="onBrand" maxFontSizeMultiplier={1.2}>
          {t('common.tabs.Transactions')}
        </AppText>
        <Row gap="sm">
          <IconOnlyButton
            icon={isSearching ? 'close' : 'search'}
            tone="onBrand"
            label={t(isSearching ? 'transactions.search.close' : 'transactions.search.open')}
            onPress={() => onChange({ searchText: isSearching ? null : '' })}
            testID="search-toggle"
          />
          <IconOnlyButton
            icon="ellipsis-horizontal"
            tone="onBrand"
            label={t('transactions.options.title')}
            onPress={() => setAreOptionsOpen(true)}
            testID="list-options"
          />
          <IconOnlyButton
            icon="add"
            tone="onBrand"
            label={t('transactions.add')}
            onPress={() => navigation.navigate('TransactionEditor')}
          />
        </Row>
      </Row>
      {isSearching ? (
        <EntrySearchField searchText={searchText} onChange={onChange} />
      ) : (
        <MonthStepper
          tone="onBrand"
          value={monthKey}
          onChange={(nextKey) => onChange({ monthKey: nextKey })}
          testID="list-month"
        />
      )}
      {areOptionsOpen ? <OptionsSheet onClose={() => setAreOptionsOpen(false)} /> : null}
    </HeaderSurface>
  );
}
