import { useEntitlements } from '../../hooks/useEntitlements.js';
import { UpgradeCard } from '../cards/UpgradeCard.js';

/** Renders `children` when the current plan includes `feature`, and the upgrade card otherwise. */
export function FeatureGate({ feature, children }) {
  return useEntitlements().canUse(feature) ? children : <UpgradeCard feature={feature} />;
}
