import { BrandScreen } from '../components/auth/BrandScreen.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { useTranslation } from '../hooks/useTranslation.js';

export default function RecoveryScreen({ onReset }) {
  const { t } = useTranslation();
  return (
    <BrandScreen>
      <EmptyState
        icon="bandage-outline"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.recovery.action'), onPress: onReset }}
      />
    </BrandScreen>
  );
}
