import { buildPortalUrl } from '@sobrou/domain/nfce/portals';

// Ceará's API names each field of the QR payload as the QR code manual does. Public clients confirm this
// for online codes; the names of the offline fields are inferred from the manual.
const COMMON_FIELD_NAMES = ['chave_acesso', 'versao_qrcode', 'tipo_ambiente'];
const OFFLINE_FIELD_NAMES = [...COMMON_FIELD_NAMES, 'dia_data_emissao', 'valor_total_nfce'];
const HASH_FIELD_NAMES = ['identificador_csc', 'codigo_hash'];
const JSON_FIELD_NAMES = {
  2: {
    online: [...COMMON_FIELD_NAMES, ...HASH_FIELD_NAMES],
    offline: [...OFFLINE_FIELD_NAMES, 'digVal', ...HASH_FIELD_NAMES],
  },
  3: { online: COMMON_FIELD_NAMES, offline: [...OFFLINE_FIELD_NAMES, 'tp_idDest', 'idDest', 'assinatura'] },
};

async function runGetFlow({ qrCode, requestPage, parsePage }) {
  return parsePage(await requestPage(buildPortalUrl(qrCode)));
}

/** Goiás: the first page opens a session and frames the receipt, which needs that session's cookies. */
async function runTwoRequestFlow(context) {
  const firstResult = await runGetFlow(context);
  if (!['redirect', 'unknown_layout'].includes(firstResult.outcome)) return firstResult;

  const { qrCode, requestPage, parsePage } = context;
  const referer = buildPortalUrl(qrCode);
  const frameUrl = new URL(`render/danfeNFCe?chNFe=${qrCode.accessKey}`, referer).href;
  return parsePage(await requestPage(frameUrl, { headers: { referer } }));
}

/** Ceará: the QR page is a single-page application, so the request goes to its API. */
async function runJsonPostFlow(context) {
  const { qrCode, requestPage, parsePage } = context;
  const fieldNames = JSON_FIELD_NAMES[qrCode.version]?.[qrCode.totalCents === null ? 'online' : 'offline'];
  if (!fieldNames) return runGetFlow(context);

  const fields = qrCode.parameters.p.split('|');
  const apiUrl = new URL(`/nfce/api/notasFiscal/qrcodev${qrCode.version}/`, buildPortalUrl(qrCode)).href;
  const page = await requestPage(apiUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(fieldNames.map((name, index) => [name, fields[index]]))),
  });
  return parsePage(page);
}

/** The request sequence for each `flow` of the portal table. Some captchas are intermittent, so `browser` tries a GET. */
export const PORTAL_FLOWS = {
  get: runGetFlow,
  browser: runGetFlow,
  two_requests: runTwoRequestFlow,
  json_post: runJsonPostFlow,
};
