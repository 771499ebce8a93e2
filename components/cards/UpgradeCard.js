import { useNavigation } from '@react-navigation/native';
import { MINIMUM_PLAN_BY_FEATURE } from '@sobrou/domain/plans';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';
import { Card } from './Card.js';

/** `onNavigate` runs before Plans & scans opens, so that an enclosing sheet can close. */
export function UpgradeCard({ feature, onNavigate }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const plan = t(`common.plans.${MINIMUM_PLAN_BY_FEATURE[feature]}`);

  function openPlans() {
    onNavigate?.();
    navigation.navigate('Plans');
  }

  return (
    <Card testID="upgrade-card">
      <EmptyState
        icon="sparkles"
        title={t('common.upgrade.title', { plan })}
        message={t(`common.upgrade.features.${feature}`)}
        action={{ label: t('common.upgrade.action'), onPress: openPlans }}
      />
    </Card>
  );
}
