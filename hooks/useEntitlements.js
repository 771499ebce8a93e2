import { canReadFeature, computeEntitlements, hasFeature } from '@sobrou/domain/plans';
import { useContext } from 'react';
import { NowContext } from '../contexts/ClockContext.js';
import { useProfile } from '../contexts/SessionContext.js';

/** Returns the current `computeEntitlements` result, `canUse(feature)` and `canRead(feature)`. */
export function useEntitlements() {
  const profile = useProfile();
  const nowMs = useContext(NowContext);
  const entitlements = computeEntitlements(profile, nowMs);
  return {
    ...entitlements,
    canUse: (feature) => hasFeature(entitlements.plan, feature),
    canRead: (feature) => canReadFeature(profile, feature, nowMs),
  };
}
