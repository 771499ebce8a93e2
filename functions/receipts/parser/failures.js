// Valid receipts contain captcha, firewall and cancellation markers in their scripts, so these
// rules read elements and visible text, and `classifyFailure` applies only to pages without items.
const MAX_MESSAGE_LENGTH = 20_000;
const MAX_NOTICE_COUNT = 20;

const NOTICE_SELECTORS = [
  '#avisos',
  '#erro',
  '#flashMessage',
  '#lbl_invalido',
  '#spnErroMaster',
  '#taberro',
  '.alert-danger',
  '.avisoErro',
  '.ui-messages-error',
  'erro',
];
const HEADING_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'strong', 'b', '.alert', '.NFCCabecalho_Titulo'];
const STATUS_SELECTORS = ['legend', '.table-titulo-aba-interna', '#lblSituacao'];
const CAPTCHA_SELECTORS = [
  '.g-recaptcha',
  '.cf-turnstile',
  '.h-captcha',
  '#challenge-form',
  '#challenge-error-text',
];
// Cancelled (101, 151, 155) and denied (110, 301 to 303) documents.
const CANCELLED_STATUS_CODES = new Set(['101', '151', '155', '110', '301', '302', '303']);
const CANCELLATION_EVENT_TYPES = new Set(['110111', '110112']);

const combinePatterns = (...patterns) => new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

const CANCELLED_PATTERN = combinePatterns(
  /\b(?:NFC?-?e|nota|documento|uso)(?: fiscal)?(?: foi| est\S{1,4}| encontra-se)? (?:cancelad|denegad)[ao]\b/,
  /Situa\S{2,8}o(?: atual)? ?: ?(?:cancelad|denegad)/,
  /^(?:cancelad|denegad)[ao]$|^Protocolo de Cancelamento/,
);
const NOT_FOUND_PATTERN = combinePatterns(
  /\b(?:NFC?-?e|nota|documento|chave)\b[^.]{0,100}?(?<!gina |recurso |arquivo )(?:n\S{1,4}o (?:foi )?(?:encontrad|localizad|consta|existe)|inexistente)/,
  /n\S{1,4}o (?:foi )?(?:poss\S{1,4}vel )?(?:encontr|localiz)\S{1,6} (?:\S{1,8} )?(?:NFC?-?e|nota|documento|chave)/,
  /nenhuma? (?:NFC?-?e|nota|documento)[^.]{0,30}(?:encontrad|localizad)/,
  /ainda n\S{1,4}o (?:foi |est\S{1,4} )?(?:autorizad|transmitid|recebid|processad)/,
);
const CAPTCHA_TEXT_PATTERN = combinePatterns(
  /captcha|turnstile|n\S{1,4}o (?:sou|\S{1,4}) um rob|(?:sou|\S{1,4} um|are|are a) human/,
  /verifica\S{2,8}o de seguran|just a moment|checking your browser|what code is in the image/,
);
const SERVER_ERROR_PATTERN = combinePatterns(
  /erro no processamento|object reference|\b[1-9]\d\d - [^.]{0,80}QR ?-?Code/,
  /internal server error|service (?:temporarily )?unavailable|bad gateway|gateway time-?out/,
);
const GENERIC_ERROR_PATTERN = combinePatterns(
  /\berro[rs]?\b|exception|\bfalha\b|\bproblema|inv\S{1,4}lid[ao]|inconsistente|incorret[ao]|mal[ -]?forma/,
  /indispon\S{1,4}vel|manuten\S{2,8}o|fora do ar|tente novamente|n\S{1,4}o (?:foi poss|encontrad)/,
  /forbidden|not found|access denied|acesso (?:negado|bloqueado)|URL was rejected/,
);
const CAPTCHA_ATTRIBUTE_PATTERN = /captcha|turnstile|anti_?robo/i;
const CHALLENGE_SCRIPT_PATTERN = /captcha|turnstile|\/TSPD\/|_cf_chl_opt|bobcmn/i;
const RECEIPT_FRAME_PATTERN = /\/render\/(?:html\/)?(?:danfe)?NFCe|ShowDanfeNFCe\s*\(/;

function readVisibleTexts(page, selectors) {
  return selectors
    .flatMap((selector) => page.findAll(selector))
    .filter(({ isHidden }) => !isHidden)
    .map((element) => page.getText(element))
    .filter(Boolean);
}

function readNotice(page) {
  // Paraná's form carries its message in a hidden field, whose value is otherwise `null`.
  const fieldValues = page
    .findAll('input')
    .filter(({ attributes: { name, value } }) => name === 'msgErro' && value && value !== 'null')
    .map(({ attributes }) => attributes.value);
  return [...readVisibleTexts(page, NOTICE_SELECTORS), ...fieldValues].slice(0, MAX_NOTICE_COUNT).join('. ');
}

function hasReceiptFrame(page) {
  return page.findAll('iframe').some(({ attributes }) => RECEIPT_FRAME_PATTERN.test(attributes.src));
}

function hasCaptchaWidget(page) {
  return (
    CAPTCHA_SELECTORS.some((selector) => page.find(selector)) ||
    page.findAll('script').some(({ attributes }) => attributes.src?.includes('/turnstile/')) ||
    ['input', 'img', 'div', 'button'].some((tagName) =>
      page
        .findAll(tagName)
        .some(
          ({ attributes: { id, name, src, 'data-sitekey': siteKey } }) =>
            siteKey || CAPTCHA_ATTRIBUTE_PATTERN.test(`${id} ${name} ${src}`),
        ),
    )
  );
}

function isApplicationShell(page) {
  return ['html', 'body'].some((tagName) => page.find(tagName)?.attributes['ng-app'] !== undefined);
}

function hasRefreshRedirect(page) {
  return page
    .findAll('meta')
    .some(
      ({ attributes }) => /^refresh$/i.test(attributes['http-equiv']) && /url=/i.test(attributes.content),
    );
}

/** Returns true for a cancelled or denied document. Item names and the store's free text are ignored. */
export function isCancelled(page) {
  return (
    Boolean(page.find('#hdfNotaCancelada') ?? page.find('#hdfNotaDenegada')) ||
    page.findTexts('cstat').some((code) => CANCELLED_STATUS_CODES.has(code)) ||
    page.findTexts('tpevento').some((type) => CANCELLATION_EVENT_TYPES.has(type)) ||
    readVisibleTexts(page, [...NOTICE_SELECTORS, ...HEADING_SELECTORS, ...STATUS_SELECTORS]).some((text) =>
      CANCELLED_PATTERN.test(text),
    )
  );
}

/** Returns the outcome that a portal's `message` states explicitly, or undefined. */
export function classifyMessage(message) {
  const text = message.slice(0, MAX_MESSAGE_LENGTH);
  if (CANCELLED_PATTERN.test(text)) return 'cancelled';
  if (NOT_FOUND_PATTERN.test(text)) return 'not_found';
  if (CAPTCHA_TEXT_PATTERN.test(text)) return 'captcha';
  return SERVER_ERROR_PATTERN.test(text) ? 'portal_error' : undefined;
}

/** Returns the outcome of a `page` that has no item rows. */
export function classifyFailure(page) {
  const notice = readNotice(page);
  // A captcha form's help text can mention any failure, so only a notice overrides the widget.
  if (hasCaptchaWidget(page) && !hasReceiptFrame(page)) return classifyMessage(notice) ?? 'captcha';
  if (isCancelled(page)) return 'cancelled';
  if (!notice && RECEIPT_FRAME_PATTERN.test(page.markup)) return 'redirect';

  const text = page.text + page.unclosedText;
  const statedOutcome = classifyMessage(notice) ?? classifyMessage(text);
  if (statedOutcome) return statedOutcome;
  if (notice || GENERIC_ERROR_PATTERN.test(text) || isApplicationShell(page)) return 'portal_error';
  if (CHALLENGE_SCRIPT_PATTERN.test(page.markup)) return 'captcha';
  return hasRefreshRedirect(page) ? 'redirect' : 'unknown_layout';
}
