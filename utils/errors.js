const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
  // The Functions SDK reports a request that got no response as `internal`.
  'functions/internal',
  // The Firestore SDK reports the same as `unknown`.
  'unknown',
  'unavailable',
];

/** True when `error` means that the server was not reached or did not answer, so a retry can succeed. */
function isNetworkError(error) {
  return NETWORK_ERROR_CODES.includes(error?.code);
}

/** Returns a callable's refusal reason, `network`, or the error's code, in snake case. */
export function getErrorReason(error) {
  if (isNetworkError(error)) return 'network';
  return String(error?.details?.reason ?? error?.code ?? 'unexpected').replace(/\W/g, '_');
}
