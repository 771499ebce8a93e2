import { useState } from 'react';
import { EmptyState } from '../components/common/EmptyState.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { TransactionEditor } from '../components/transactions/TransactionEditor.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { editorDataQuery } from '../services/repositories/transactionEditor.js';

export default function TransactionEditorScreen({ navigation, route }) {
  const { transactionId, type = 'expense' } = route.params ?? {};
  const { t } = useTranslation();
  const [openingDate] = useState(useToday());
  const query = useLiveQuery(editorDataQuery, { transactionId, today: openingDate });

  if (query.data && (query.data.entry || !transactionId)) {
    return <TransactionEditor key={query.data.entry?.id} initialType={type} {...query.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t(transactionId ? 'common.edit' : `transactions.new.${type}`)} />}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('transactions.missing')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
