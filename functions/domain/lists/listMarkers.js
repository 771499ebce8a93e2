import { collapseWhitespace } from '../text.js';

const FORMATTING_PATTERN = /[\u200b-\u200f\u202a-\u202e\ufe0f*_~]/g;
const EMOJI_PATTERN =
  /\d\u20e3|[\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g;
// A copied WhatsApp message starts with `[10:32, 07/01/2027] Ana: `, an exported one with `07/01/2027 10:32 - Ana: `.
const SENDER_PATTERN = /^(?:\[[\d/:, apm]{8,}\]|[\d/]{5,},? [\d: apm]{4,} -) [^:]{1,40}: /i;
const BULLET_PATTERN = /^(?:[-–—+>•·=#°\u2023 ]|[[(] ?x? ?[\])]|\d{1,3}(?:\)|\.(?!\d)))+/i;

/** Removes what messengers and note apps put around an item: sender, bullet, number, checkbox, emoji, emphasis. */
export function stripListMarkers(line) {
  return collapseWhitespace(line.replace(FORMATTING_PATTERN, '').replace(EMOJI_PATTERN, ' '))
    .replace(SENDER_PATTERN, '')
    .replace(BULLET_PATTERN, '')
    .replace(/ ?[.,;!?…]{1,9}$/, '');
}
