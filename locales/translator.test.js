import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import { getTranslator, MESSAGES } from './translator.js';

/** Returns each key path of `messages` with its placeholder names. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/%\{\w+\}/g))].sort().join()]]
      : [[prefix + key, ''], ...flattenMessages(value, `${prefix}${key}.`)],
  );
}

test('both languages define the same keys with the same placeholders', () => {
  const [portuguese, english] = Object.values(MESSAGES).map((messages) =>
    Object.fromEntries(flattenMessages(messages).filter(([key]) => !key.startsWith('calendar.patterns.'))),
  );
  assert.deepEqual(portuguese, english);
});

test('every literal message key in the source is defined', () => {
  const definedKeys = new Set(flattenMessages(MESSAGES.en).map(([key]) => key));
  const undefinedKeys = globSync('{components,contexts,hooks,navigation,screens,services,utils}/**/*.js')
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)])
    .map((match) => match[1])
    .filter((key) => !definedKeys.has(key));
  assert.deepEqual(undefinedKeys, []);
});

test('zero takes the plural form in Portuguese', () => {
  const { t } = getTranslator('pt-BR');
  assert.equal(t('common.itemCount', { count: 0 }), '0 itens');
  assert.equal(t('common.itemCount', { count: 1 }), '1 item');
});

test('an interpolated value stays text', () => {
  assert.equal(
    getTranslator('en').t('common.upgrade.title', { plan: '$& %{plan}' }),
    'Included in $& %{plan}',
  );
});

test('dates follow the language', () => {
  assert.equal(getTranslator('pt-BR').formatDate('2027-03-01'), '01/03/2027');
  assert.equal(getTranslator('pt-BR').formatDate('2027-03-01', 'weekday'), 'Segunda, 1 de março');
  assert.equal(getTranslator('pt-BR').formatMonth('2027-03'), 'Março de 2027');
  assert.equal(getTranslator('en').formatDate('2027-03-01'), 'Mar 1, 2027');
});

test('an unknown error code is never shown', () => {
  const { t, describeError } = getTranslator('pt-BR');
  assert.equal(describeError({ code: 'auth/unlisted-code' }), t('errors.unexpected'));
  assert.equal(describeError({ code: 'functions/unavailable' }), t('errors.network'));
});
