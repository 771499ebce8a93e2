// Boundary values for each field type of functions/domain/collections.js.
import { COLLECTIONS } from '@sobrou/domain/collections';

const createIds = (length) => Array.from({ length }, (_, index) => `id-${index}`);

const CASE_BUILDERS = {
  text: ({ minLength, maxLength }) => ({
    valid: ['a'.repeat(minLength), 'ç'.repeat(maxLength)],
    invalid: ['a'.repeat(maxLength + 1), 1, ['a'], ...(minLength > 0 ? [''] : [])],
  }),
  integer: ({ min, max }) => ({ valid: [min, max], invalid: [min - 1, max + 1, min + 0.5, String(max)] }),
  number: ({ min, max }) => ({ valid: [min, max], invalid: [min - 0.0001, max + 0.5, NaN, String(max)] }),
  enum: ({ values }) => ({ valid: values, invalid: ['unknown', [values[0]]] }),
  boolean: () => ({ valid: [false, true], invalid: [0, 'true'] }),
  color: () => ({ valid: ['#667eea'], invalid: ['red', '#667ee', '#667eea00', 0] }),
  date: () => ({
    valid: ['2028-02-29', '1999-12-31'],
    invalid: ['2027-02-29', '2027-13-01', '2027-01-00', '07/01/2027', '2027-01-07T00:00', new Date(0)],
  }),
  idList: ({ maxLength }) => ({
    valid: [[], createIds(maxLength)],
    invalid: [createIds(maxLength + 1), [1], [''], [{}], ['a'.repeat(129)], 'id'],
  }),
};

/** Returns `{ valid, invalid }` values of `field`. `undefined` stands for an absent field. */
export function listFieldCases(field) {
  const { valid, invalid } = CASE_BUILDERS[field.type](field);
  return field.isNullable
    ? { valid: [null, ...valid], invalid: [...invalid, undefined] }
    : { valid, invalid: [...invalid, undefined, null] };
}

/** Returns a valid row: with `valueIndex` 0 its smallest values (null where allowed), with -1 its largest. */
export function createValidRow(collectionName, valueIndex = 0) {
  return Object.fromEntries(
    Object.entries(COLLECTIONS[collectionName].fields).map(([fieldName, field]) => [
      fieldName,
      listFieldCases(field).valid.at(valueIndex),
    ]),
  );
}

const listCollections = (writer) =>
  Object.keys(COLLECTIONS).filter((name) => name !== 'profile' && COLLECTIONS[name].writer === writer);

export const OWNER_COLLECTIONS = listCollections('owner');
export const SERVER_COLLECTIONS = listCollections('server');
