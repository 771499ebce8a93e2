// Goiás sends another layout's markup as a JavaScript string argument or as escaped text in XML.
const VIEWER_CALL_PATTERN =
  /\b(?:DanfeNFCe|XmlNFE)\s*\([^<]{0,500}?(['"])(?=(?:\s|\\[nrt]){0,100}(?:<|\\u003c|\\x3c))/i;
const ESCAPE_PATTERN = /\\(?:u([\da-fA-F]{4})|x([\da-fA-F]{2})|([^]))/g;
const WHITESPACE_ESCAPES = 'nrtf';

function decodeEscape(_, codeUnit, byte, character) {
  if (character === undefined) return String.fromCharCode(parseInt(codeUnit ?? byte, 16));
  return WHITESPACE_ESCAPES.includes(character) ? ' ' : character;
}

/** Decodes the markup argument of the viewer's constructor without evaluating `script`. */
function readViewerArgument(script) {
  const match = VIEWER_CALL_PATTERN.exec(script);
  if (!match) return undefined;
  const startIndex = match.index + match[0].length;
  let endIndex = startIndex;
  while (endIndex < script.length && script[endIndex] !== match[1])
    endIndex += script[endIndex] === '\\' ? 2 : 1;
  return script.slice(startIndex, endIndex).replace(ESCAPE_PATTERN, decodeEscape);
}

/** Returns the markup that `page` carries in escaped form, including a browser's source view, or undefined. */
export function findEscapedMarkup(page) {
  const argument = page.scripts.map(readViewerArgument).find(Boolean);
  if (argument) return argument;
  // A browser's XML viewer repeats the element's text, so the rest of the page is excluded.
  const element = page.find('danfe_nfce_html');
  const text = page.text.slice(element?.textStart, element?.textEnd);
  return /<(?:div|table|infNFe|DANFE_NFCE_HTML)\b/i.test(text) ? text : undefined;
}
