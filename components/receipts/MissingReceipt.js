import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';

export function MissingReceipt() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('receipts.missing.title')}
      message={t('receipts.missing.message')}
      action={{ label: t('common.close'), onPress: navigation.goBack }}
    />
  );
}
