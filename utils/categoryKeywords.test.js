import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDefaultCategories } from '@sobrou/domain/categories';
import { findCategoryIdByKeyword } from './categoryKeywords.js';

const categories = listDefaultCategories('pt-BR').filter(({ kind }) => kind === 'expense');

test('the earliest whole keyword decides, regardless of case, accents and punctuation', () => {
  assert.equal(findCategoryIdByKeyword('Conta de ÁGUA/jan', categories), 'utilities');
  assert.equal(findCategoryIdByKeyword('Uber para a escola', categories), 'transport');
  assert.equal(findCategoryIdByKeyword('Presente da Luzia', categories), undefined);
  assert.equal(findCategoryIdByKeyword('', categories), undefined);
});

test('a keyword of a category outside `categories` is ignored', () => {
  assert.equal(findCategoryIdByKeyword('Salário da babá', categories), undefined);
});

test('a phrase takes precedence over its first word', () => {
  assert.equal(findCategoryIdByKeyword('Fone no Mercado Livre', categories), 'other-expense');
  assert.equal(findCategoryIdByKeyword('Mercado da esquina', categories), 'groceries');
});
