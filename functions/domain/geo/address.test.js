import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAddress } from './address.js';

for (const [address, expectedText] of [
  ['rUA dOM JOAO vi , 20 , , CENTRO , Recife , PE', 'Rua Dom Joao VI, 20, Centro, Recife, PE'],
  ['RODOVIA BR-116, S/N, FEIRA DE SANTANA - BA', 'Rodovia BR-116, S/N, Feira de Santana - BA'],
  ['SQS 308 LOJA 12B, 5300108 - BRASÍLIA, DF', 'SQS 308 Loja 12B, Brasília, DF'],
]) {
  test(`formatAddress(${address})`, () => assert.equal(formatAddress(address), expectedText));
}
