import { useServices } from '../contexts/ServicesContext.js';
import { useSession } from '../contexts/SessionContext.js';
import { createReceiptFetcher } from '../services/receipts/receiptFetcher.js';

const fetchersBySession = new WeakMap();

function getReceiptFetcher(session, connectivity) {
  if (!fetchersBySession.has(session))
    fetchersBySession.set(session, createReceiptFetcher({ ...session, connectivity }));
  return fetchersBySession.get(session);
}

/** Returns the one fetcher that the session's screens and background task share. */
export function useReceiptFetcher() {
  return getReceiptFetcher(useSession(), useServices().connectivity);
}
