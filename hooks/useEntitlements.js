import { computeEntitlements, hasFeature } from '@sobrou/domain/plans';
import { useContext } from 'react';
import { NowContext } from '../contexts/ClockContext.js';
import { useProfile } from '../contexts/SessionContext.js';

/** Returns the current `computeEntitlements` result and `canUse(feature)`. */
export function useEntitlements() {
  const entitlements = computeEntitlements(useProfile(), useContext(NowContext));
  return { ...entitlements, canUse: (feature) => hasFeature(entitlements.plan, feature) };
}
