export const MAX_QR_TEXT_LENGTH = 2000;
/** Size of a portal page after decompression. */
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
/** The NF-e schema's maximum number of items in one document. */
export const MAX_RECEIPT_ITEMS = 990;
/** Redirects in one portal exchange, summed over all of its requests. */
export const MAX_REDIRECTS = 10;
export const MAX_FETCHES_PER_HOUR = 60;
/** Duration of one portal exchange, including redirects and response bodies. */
export const FETCH_TIMEOUT_MS = 20_000;
