import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';

export function NoEntriesState({ message }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('transactions.empty.title')}
      message={message}
      action={{
        label: t('common.add'),
        icon: 'add',
        onPress: () => navigation.navigate('TransactionEditor'),
      }}
    />
  );
}
