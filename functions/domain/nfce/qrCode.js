import { NFCE_MODEL, isValidAccessKey, parseAccessKey } from './accessKey.js';
import { splitHttpUrl } from './httpUrl.js';
import { MAX_QR_TEXT_LENGTH } from './limits.js';
import { findPortalByHost } from './portals.js';
import { decodePercentEncoding, findQrPayload } from './qrPayload.js';

// Whitespace, control characters, the soft hyphen, and zero-width and directional marks.
const INVISIBLE_CHARACTER_PATTERN = /[\s\u0000-\u001f\u007f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// The words or punctuation of a message around a pasted link. A wrapped link's own parts contain digits.
const LEADING_TEXT_PATTERN = /^[^/]*?[\s"'“<(](?=https?:\/\/)/i;
const TRAILING_TEXT_PATTERN = /([\d=][a-f]*)(?:[.,!"'”>)]|\s+[^\s\d|=]*?[g-z])[^\d|=]*$/i;
const PIX_PATTERN = /^000201.*br\.gov\.bcb\.pix/i;
const SCHEMELESS_URL_PATTERN = /^[a-z0-9-]+\.[a-z0-9.-]+(?::\d+)?(?:[/?#]|$)/i;
const REASONS_BY_MODEL = { 55: 'nfe', 59: 'cfe_sat' };
const PRODUCTION_ENVIRONMENT = '1';
const HOMOLOGATION_ENVIRONMENT = '2';

function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

function extractUrl(text) {
  const url = removeInvisibleCharacters(
    text.replace(LEADING_TEXT_PATTERN, '').replace(TRAILING_TEXT_PATTERN, '$1'),
  );
  return SCHEMELESS_URL_PATTERN.test(url) ? `http://${url}` : url;
}

function findRejectionReason({ isUrl, host, portal, payload }) {
  const key = payload && isValidAccessKey(payload.accessKey) ? parseAccessKey(payload.accessKey) : null;
  if (key && key.model !== NFCE_MODEL) return REASONS_BY_MODEL[key.model] ?? 'unsupported_model';
  if (!isUrl) return key ? 'access_key_only' : 'not_url';
  if (!portal) return 'unknown_host';
  if (!payload) return 'missing_access_key';
  if (!key) return 'invalid_access_key';

  const environment = payload.environment ?? PRODUCTION_ENVIRONMENT;
  if (environment === HOMOLOGATION_ENVIRONMENT || portal.homologationHosts.includes(host)) {
    return 'homologation';
  }
  if (environment !== PRODUCTION_ENVIRONMENT) return 'invalid_environment';
  return key.ibgeCode === portal.ibgeCode ? null : 'state_mismatch';
}

/**
 * Parses the text of a QR code or a pasted link.
 *
 * A valid result has `accessKey`, `uf`, `url` (the link in `text`, cleaned and with a scheme), `version`
 * (null for a link with only a key), `isOffline` (the store issued the receipt without reaching the portal),
 * `totalCents` and `date` (null unless the code carries them) and `parameters`, for `buildPortalUrl`.
 * `url` and `parameters` can contain the buyer's CPF.
 *
 * Otherwise `reason` is `empty`, `too_long`, `pix`, `nfe`, `cfe_sat`, `unsupported_model`, `access_key_only`,
 * `not_url`, `unknown_host`, `missing_access_key`, `invalid_access_key`, `homologation`,
 * `invalid_environment` or `state_mismatch`.
 */
export function parseQrCode(text) {
  if (text.length > MAX_QR_TEXT_LENGTH) return { valid: false, reason: 'too_long' };
  const visibleText = removeInvisibleCharacters(text);
  if (visibleText === '') return { valid: false, reason: 'empty' };
  if (PIX_PATTERN.test(visibleText)) return { valid: false, reason: 'pix' };

  const url = extractUrl(text);
  const address = splitHttpUrl(url);
  const portal = address && findPortalByHost(address.host);
  const payload = findQrPayload(removeInvisibleCharacters(decodePercentEncoding(address?.resource ?? url)));
  const reason = findRejectionReason({ isUrl: url.includes('://'), host: address?.host, portal, payload });
  if (reason) return { valid: false, reason };

  const { accessKey, version, totalCents, date, parameters } = payload;
  const { isOffline } = parseAccessKey(accessKey);
  return { valid: true, accessKey, uf: portal.uf, url, version, isOffline, totalCents, date, parameters };
}
