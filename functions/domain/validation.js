// Checks rows against collections.js, so that an invalid write fails on the device, not at the next push.
import { COLLECTIONS } from './collections.js';
import { isCalendarDate } from './dates.js';

// UTF-8 cannot encode a lone surrogate, and SQLite ends a string at NUL.
const LONE_SURROGATE_PATTERN = /[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;
const RESERVED_ID_PATTERN = /\/|^\.\.?$|^__.*__$/;
const ID_LENGTH = { minLength: 1, maxLength: 128 };

export class ValidationError extends Error {
  constructor(collection, fieldName, problem) {
    super(`${collection}.${fieldName} ${problem}`);
    this.name = 'ValidationError';
    this.fieldName = fieldName;
  }
}

function isText(value, { minLength, maxLength }) {
  return (
    typeof value === 'string' &&
    value.length >= minLength &&
    value.length <= maxLength &&
    !value.includes('\0') &&
    !LONE_SURROGATE_PATTERN.test(value)
  );
}

const isDocumentId = (id) => isText(id, ID_LENGTH) && !RESERVED_ID_PATTERN.test(id);
const isInRange = (value, { min, max }) => value >= min && value <= max;

const PREDICATES_BY_TYPE = {
  text: isText,
  integer: (value, field) => Number.isInteger(value) && isInRange(value, field),
  number: (value, field) => Number.isFinite(value) && isInRange(value, field),
  boolean: (value) => typeof value === 'boolean',
  enum: (value, { values }) => values.includes(value),
  date: (value) => typeof value === 'string' && isCalendarDate(value),
  color: (value) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
  idList: (value, { maxLength }) =>
    Array.isArray(value) && value.length <= maxLength && value.every(isDocumentId),
};

/** Throws a ValidationError unless every key of `patch` is a field of `collection` with a valid value. */
export function validatePatch(collection, patch) {
  const { fields } = COLLECTIONS[collection];
  for (const [fieldName, value] of Object.entries(patch)) {
    if (!Object.hasOwn(fields, fieldName)) throw new ValidationError(collection, fieldName, 'is not a field');
    const field = fields[fieldName];
    const isValid = value === null ? field.isNullable : PREDICATES_BY_TYPE[field.type](value, field);
    if (!isValid) throw new ValidationError(collection, fieldName, `must satisfy ${JSON.stringify(field)}`);
  }
}

/** Throws a ValidationError unless the row has a valid document id and exactly the fields of `collection`. */
export function validateRow(collection, { id, ...values }) {
  if (!isDocumentId(id)) {
    throw new ValidationError(collection, 'id', `is not a valid document id: ${JSON.stringify(id)}`);
  }
  const missingFieldName = Object.keys(COLLECTIONS[collection].fields).find((name) => !(name in values));
  if (missingFieldName) throw new ValidationError(collection, missingFieldName, 'is required');
  validatePatch(collection, values);
}
