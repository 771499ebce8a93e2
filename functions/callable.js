import { computeEntitlements, hasFeature, MINIMUM_PLAN_BY_FEATURE } from '@sobrou/domain/plans';
import { z } from 'zod';
import { readActiveProfile } from './accounts/profiles.js';
import { createRefusal } from './refusals.js';

/** A client-chosen document id: one path segment that Firestore does not reserve. */
export const documentIdSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,128}$/s);

/**
 * Checks the caller, the input, the Profile (which records the 18+ confirmation) and the plan, then
 * runs `callable.handle({ ...dependencies, uid, token, input, profile, nowMs })`.
 *
 * @param callable `{ inputSchema, handle, requiredFeature?, requiresProfile?, runtimeOptions?, usesHashSecret? }`
 * @param dependencies The argument of `createFunctions`.
 * @param request `{ auth: { uid, token }, data }`
 */
export async function invokeCallable(callable, dependencies, request) {
  const { inputSchema, handle, requiredFeature, requiresProfile = true } = callable;
  if (!request.auth) throw createRefusal('unauthenticated');
  const { uid, token } = request.auth;

  const { data: input, error } = inputSchema.safeParse(request.data ?? {});
  if (error) {
    throw createRefusal('invalid_input', { fields: error.issues.map(({ path }) => path.join('.')) });
  }

  const nowMs = dependencies.getNowMs();
  const profile = requiresProfile ? await readActiveProfile(dependencies.firestore, uid) : null;
  if (requiredFeature && !hasFeature(computeEntitlements(profile, nowMs).plan, requiredFeature)) {
    throw createRefusal('plan_required', { requiredPlan: MINIMUM_PLAN_BY_FEATURE[requiredFeature] });
  }
  return handle({ ...dependencies, uid, token, input, profile, nowMs });
}
