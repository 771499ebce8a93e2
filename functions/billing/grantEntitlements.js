import { computeEntitlements, PLAN_IDS } from '@sobrou/domain/plans';
import { z } from 'zod';
import { getProfileRef, requireActiveProfile } from '../accounts/profiles.js';
import { queueSyncedWrites } from '../accounts/syncedWrites.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const grantSchema = z
  .object({
    email: z.string().trim().pipe(z.email()),
    plan: z.enum(PLAN_IDS).optional(),
    days: z.coerce.number().int().min(1).max(366).default(31),
    credits: z.coerce.number().int().min(1).max(1000).optional(),
  })
  .refine(({ plan, credits }) => plan || credits, 'plan or credits is required');

/**
 * An operator's grant, outside the stores: sets `plan` for `days` from now and adds `credits` to the
 * account of `email`. Returns the resulting entitlements.
 */
export async function grantEntitlements({ firestore, auth, nowMs }, grant) {
  const { data, error } = grantSchema.safeParse(grant);
  if (error) throw new Error(z.prettifyError(error));
  const { email, plan, days, credits = 0 } = data;
  const { uid } = await auth.getUserByEmail(email);

  return firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(getProfileRef(firestore, uid));
    const profile = requireActiveProfile(profileSnapshot);
    const patch = {
      ...(plan && { plan, planRenewsAt: plan === 'explorer' ? null : nowMs + days * DAY_MS }),
      ...(plan === 'explorer' && profile.planRenewsAt !== null && { planEndedAt: nowMs }),
      extraScanCredits: profile.extraScanCredits + credits,
    };
    queueSyncedWrites(transaction, profileSnapshot, { profile: patch });
    return computeEntitlements({ ...profile, ...patch }, nowMs);
  });
}
