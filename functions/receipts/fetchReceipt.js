import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { computeEntitlements } from '@sobrou/domain/plans';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { getProfileRef, requireActiveProfile } from '../accounts/profiles.js';
import { createRefusal } from '../refusals.js';
import { getDraftRef, parseDraft, saveDraft } from './drafts.js';
import { getFetchLogRef, recordFetch } from './fetchRateLimit.js';
import { normalizeReceipt } from './normalizeReceipt.js';
import { fetchFromPortal } from './portal/fetchFromPortal.js';
import { parseScannedPage } from './portal/parseScannedPage.js';
import { findRecordedReceipt } from './recordedReceipts.js';

/** Applies every refusal. Returns the receipt of a reusable draft, or null after counting one fetch. */
function authorizeFetch({ firestore, uid, accessKey, hasPage, nowMs }) {
  const profileRef = getProfileRef(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, draftSnapshot, fetchLogSnapshot] = await transaction.getAll(
      profileRef,
      getDraftRef(profileRef, accessKey),
      getFetchLogRef(profileRef),
    );
    const profile = requireActiveProfile(profileSnapshot);
    const recordedIds = await findRecordedReceipt(transaction, profileRef, accessKey);
    if (recordedIds) throw createRefusal('duplicate', recordedIds);
    if (computeEntitlements(profile, nowMs).scansLeft === 0) throw createRefusal('no_scans_left');

    const draft = parseDraft(draftSnapshot, nowMs);
    if (draft && (draft.receipt.verified || !hasPage)) return draft.receipt;
    recordFetch(transaction, fetchLogSnapshot, nowMs);
    return null;
  });
}

async function loadReceipt({ qrCode, page, transport }) {
  const result = page
    ? parseScannedPage(qrCode, { body: page.text })
    : await fetchFromPortal(qrCode, { transport });
  if (result.outcome !== 'receipt') return { outcome: result.outcome };
  const receipt = normalizeReceipt(result.receipt, { verified: !page });
  return receipt ? { outcome: 'receipt', receipt } : { outcome: 'unknown_layout' };
}

/**
 * Reads the receipt of the QR code `url` from its portal, or from the `page` that the device loaded,
 * and keeps it as a draft. It spends no scan.
 *
 * @returns `{ outcome: 'receipt', receipt }`, or `{ outcome }` with an outcome of `fetchFromPortal`.
 */
async function fetchReceipt({ firestore, transport, uid, input: { url, page }, nowMs }) {
  const qrCode = parseQrCode(url);
  if (!qrCode.valid) throw createRefusal('invalid_qr_code', { cause: qrCode.reason });

  const { accessKey, uf } = qrCode;
  const draftReceipt = await authorizeFetch({ firestore, uid, accessKey, hasPage: Boolean(page), nowMs });
  if (draftReceipt) return { outcome: 'receipt', receipt: draftReceipt };

  const { outcome, receipt } = await loadReceipt({ qrCode, page, transport });
  // The URL, the access key and the page all lead to the buyer and must never be logged.
  logger.info('fetchReceipt', { uf, route: page ? 'device' : 'server', outcome });
  return receipt ? saveDraft({ firestore, uid, receipt, rawUrl: qrCode.url, nowMs }) : { outcome };
}

export const fetchReceiptCallable = {
  inputSchema: z.object({
    url: z.string(),
    page: z.object({ text: z.string() }).nullish(),
  }),
  runtimeOptions: { memory: '1GiB' },
  handle: fetchReceipt,
};
