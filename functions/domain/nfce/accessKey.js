/** Regular expression source of an access key. Indices 6 to 17, part of the CNPJ, may be letters. */
export const ACCESS_KEY_SOURCE = '[0-9]{6}[0-9A-Z]{12}[0-9]{26}';
export const NFCE_MODEL = '65';

const ACCESS_KEY_PATTERN = new RegExp(`^${ACCESS_KEY_SOURCE}$`);
const OFFLINE_EMISSION_TYPE = '9';

/**
 * Returns the modulo 11 check digit of `characters` as a one-character string. The rule is the same for
 * the first 43 characters of an access key and for each check digit of a CNPJ.
 */
export function computeCheckDigit(characters) {
  const weightedSum = [...characters]
    .reverse()
    .reduce((sum, character, index) => sum + (character.charCodeAt(0) - 48) * (2 + (index % 8)), 0);
  const remainder = weightedSum % 11;
  return String(remainder < 2 ? 0 : 11 - remainder);
}

/** Checks the format and check digit of `key`. The document model and the issuer are not checked. */
export function isValidAccessKey(key) {
  return (
    typeof key === 'string' && ACCESS_KEY_PATTERN.test(key) && computeCheckDigit(key.slice(0, 43)) === key[43]
  );
}

/** Splits a valid `key` into its fields. When the issuer is a person, `cnpj` is `000` and a CPF. */
export function parseAccessKey(key) {
  return {
    ibgeCode: key.slice(0, 2),
    monthKey: `20${key.slice(2, 4)}-${key.slice(4, 6)}`,
    cnpj: key.slice(6, 20),
    model: key.slice(20, 22),
    series: Number(key.slice(22, 25)),
    number: Number(key.slice(25, 34)),
    isOffline: key[34] === OFFLINE_EMISSION_TYPE,
  };
}
