import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from './EmptyState.js';

export function ErrorState({ error, onRetry }) {
  const { t, describeError } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
