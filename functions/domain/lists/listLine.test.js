import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimatePieceMass, parseListLine } from './listLine.js';
import { parseListText } from './listText.js';

for (const [text, label, quantity = 1, unit = 'un'] of [
  ['  leite ', 'leite'],
  ['2 leite', 'leite', 2],
  ['2leite', 'leite', 2],
  ['2x leite', 'leite', 2],
  ['2 × Leite', 'Leite', 2],
  ['leite x3', 'leite', 3],
  ['leite (3)', 'leite', 3],
  ['leite - 12', 'leite', 12],
  ['leite 3 caixas', 'leite', 3],
  ['leite 3 un', 'leite', 3],
  ['duas caixas de leite', 'caixas de leite', 2],
  ['fardo de cerveja', 'cerveja (fardo)', 12],
  ['dois fardos de coca 2l', 'coca 2l (fardo)', 12],
  ['leite 2 fardos', 'leite (fardo)', 24],
  ['1 fardo de água 1,5l com 6', 'água 1,5l (fardo)', 6],
  ['2 fardos de cerveja 12x350ml', 'fardos de cerveja 12x350ml', 2],
  ['fardo de papel higiênico', 'fardo de papel higiênico'],
  ['2 litros de leite', 'leite', 2, 'l'],
  ['1,5 kg tomate', 'tomate', 1.5, 'kg'],
  ['1.5kg de tomate', 'tomate', 1.5, 'kg'],
  ['tomate 1,5 kg', 'tomate', 1.5, 'kg'],
  ['300g de presunto', 'presunto', 0.3, 'kg'],
  ['meio quilo de carne moída', 'carne moída', 0.5, 'kg'],
  ['1/2 kg cebola', 'cebola', 0.5, 'kg'],
  ['um quilo e meio de acém', 'acém', 1.5, 'kg'],
  ['arroz 5kg', 'arroz 5kg'],
  ['2 coca 2l', 'coca 2l', 2],
  ['meia dúzia de ovos', 'ovos 6 un'],
  ['2 dúzias de ovos', 'ovos 24 un'],
  ['12 ovos', 'ovos 12 un'],
  ['ovos 30', 'ovos 30 un'],
  ['2 bandejas de ovos', 'bandejas de ovos', 2],
  ['2x ovos', 'ovos', 2],
  ['dúzia de bananas', 'bananas 12 un', 1.44, 'kg'],
  ['10 pães franceses', 'pães franceses 10 un', 0.5, 'kg'],
  ['2 cabeças de alho', 'cabeças de alho 2 un', 0.1, 'kg'],
  ['papel higiênico 12 rolos', 'papel higiênico 12 rolos'],
  ['Esponja com 4', 'Esponja com 4'],
  ['Chocolate Leve 3 Pague 2', 'Chocolate Leve 3 Pague 2'],
  ['3 corações', '3 corações'],
  ['meio da asa', 'meio da asa'],
  ['arroz tipo 1', 'arroz tipo 1'],
  ['álcool 70', 'álcool 70'],
  ['5 m de corda', '5 m de corda'],
  ['- [x] 2 leite', 'leite', 2],
  ['• *café*;', 'café'],
  ['☑️ 🍌 banana', 'banana'],
  ['3. feijão', 'feijão'],
  ['[10:32, 07/01/2027] Ana: 2 pão', 'pão', 2],
  ['07/01/2027 10:32 - Ana: leite 2 🥛', 'leite', 2],
  ['2️⃣ café!!', 'café'],
  ['10 pães', 'pães franceses 10 un', 0.5, 'kg'],
  ['vinte ovos', 'ovos 20 un'],
  ['1 e meio kg de batata', 'batata', 1.5, 'kg'],
  ['1 1/2 kg de batata', 'batata', 1.5, 'kg'],
  ['meia melancia', 'melancia (metade)', 3.5, 'kg'],
  ['2 cx de leite', 'leite', 2],
  ['2pcts macarrão', 'macarrão', 2],
  ['3 latas milho', 'latas de milho', 3],
  ['2 potes sorvete', 'potes de sorvete', 2],
  ['2 potes', 'potes', 2],
  ['2 ou 3 cebolas', 'cebolas 3 un', 0.45, 'kg'],
  ['vinte e quatro ovos', 'ovos 24 un'],
  ['leite - 2 caixas', 'leite', 2],
  ['leite 6 litros', 'leite', 6, 'l'],
  ['leite 12', 'leite', 12],
  ['leite 1l', 'leite 1l'],
  ['10 reais de pão', '10 reais de pão'],
  ['não esquece o café, por favor', 'café'],
  ['mais uns 3 tomates', 'tomates 3 un', 0.39, 'kg'],
  ['comprar presente', 'comprar presente'],
  ['fejao preto', 'feijão preto'],
  ['2 assucar', 'açúcar', 2],
  ['3 sebolas', 'cebola 3 un', 0.45, 'kg'],
  ['senoura 1kg', 'cenoura', 1, 'kg'],
  ['papel igienico', 'papel higiênico'],
  ['iorgute', 'iogurte'],
  ['leiet', 'leite'],
  ['conta de luz', 'conta de luz'],
  ['lençóis', 'lençóis'],
  ['cidra cristalizada', 'cidra cristalizada'],
  ['turfa para planta', 'turfa para planta'],
  ['centro de mesa', 'centro de mesa'],
  ['2 Cremmy', 'Cremmy', 2],
  ['shampoo 2 em 1', 'shampoo 2 em 1'],
  ['ninho fases 3', 'ninho fases 3'],
  ['aptamil 2', 'aptamil 2'],
  ['leite nan comfor 1', 'leite nan comfor 1'],
  ['aptamil 2 latas', 'aptamil', 2],
  ['aptamil 1 (3)', 'aptamil 1', 3],
]) {
  test(`parseListLine(${JSON.stringify(text)})`, () =>
    assert.deepEqual(parseListLine(text), { label, quantity, unit }));
}

test('an edited count of loose goods becomes a mass', () => {
  const estimateThreePieces = (label) =>
    estimatePieceMass({ label, quantity: 3, unit: 'un' }, { label, quantity: 1 });
  assert.deepEqual(estimateThreePieces('Tomate'), { label: 'Tomate 3 un', quantity: 0.39, unit: 'kg' });
  assert.deepEqual(estimateThreePieces('Ovos'), { label: 'Ovos', quantity: 3, unit: 'un' });
});

test('a count edited in the label changes the mass, unless that was edited too', () => {
  const originalItem = { label: 'Bananas 6 un', quantity: 0.72, unit: 'kg' };
  const getQuantity = (patch) => estimatePieceMass({ ...originalItem, ...patch }, originalItem).quantity;
  assert.equal(getQuantity({ label: 'Bananas 12 un' }), 1.44);
  assert.equal(getQuantity({ label: 'Bananas 12 un', quantity: 2 }), 2);
});

test('names the cause of a rejected line', () => {
  const errorByText = {
    '': 'missingLabel',
    '2 kg': 'missingLabel',
    12: 'missingLabel',
    '0 leite': 'quantityOutOfRange',
    '10000 leite': 'quantityOutOfRange',
    ['a'.repeat(121)]: 'labelTooLong',
  };
  for (const [text, error] of Object.entries(errorByText))
    assert.deepEqual(parseListLine(text), { error }, text);
});

test('every accepted line has a label, a unit and a quantity in range', () => {
  const wordArbitrary = fc.constantFrom(
    ...'2 0 1,5 1/2 meia x kg g m dz de ovos tomate leite - ( )'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 5 }), (words) => {
      const { error, label, quantity, unit } = parseListLine(words.join(' '));
      return (
        Boolean(error) ||
        (label !== '' && quantity > 0 && quantity <= 9999 && ['un', 'kg', 'l'].includes(unit))
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});

for (const [text, expectedLines] of [
  ['Feira:\r\n- 2 leite\n\n- 1,5 kg tomate', ['2 leite', '1.5 tomate']],
  ['arroz, 2 feijão e leite', ['1 arroz', '2 feijão', '1 leite']],
  ['leite, sem lactose; biscoito água e sal', ['1 leite, sem lactose', '1 biscoito água e sal']],
  ['1 - arroz\n2 - feijão', ['1 arroz', '1 feijão']],
  ['2 - arroz\n2 - feijão', ['2 arroz', '2 feijão']],
  ['1 arroz\n2 feijão\n3 café\n4 sal', ['1 arroz', '1 feijão', '1 café', '1 sal']],
  ['1-arroz\n2-sal\nLimpeza:\n1-omo\n2-veja', ['1 arroz', '1 sal', '1 omo', '1 veja']],
  ['🛒 *LISTA DO MÊS* 🛒\n*Hortifrúti*\n🍌 banana\n----\n😘', ['1 banana']],
  ['1 kg de arroz\n2 kg de sal\n3 café\n4 leite', ['1 arroz', '2 sal', '3 café', '4 leite']],
  ['1 arroz\n2 cafés\n3 leites\n4 sabonetes', ['1 arroz', '2 cafés', '3 leites', '4 sabonetes']],
  ['1 arroz\n2 ovos\n3 café\n4 sal', ['1 arroz', '1 ovos', '1 café', '1 sal']],
  ['Lista de compras - arroz, feijão\nleite', ['1 arroz', '1 feijão', '1 leite']],
  ['Lista de hoje:arroz\nleite', ['1 arroz', '1 leite']],
  ['Compras da semana; arroz\nleite', ['1 arroz', '1 leite']],
  ['Lista do mercado arroz, feijão\nleite', ['1 Lista do mercado arroz', '1 feijão', '1 leite']],
  ['Lista de compras - janeiro\nleite', ['1 leite']],
  ['kit shampoo + condicionador', ['1 kit shampoo + condicionador']],
  ['arroz:\nfeijão:', ['1 arroz', '1 feijão']],
  ['Leite:\ndesnatado', ['1 Leite', '1 desnatado']],
  ['Bolo de cenoura:\nHortifrúti:\n1 kg cenoura', ['1 cenoura']],
  ['Carnes:\n1 - picanha\n2 - alcatra', ['1 picanha', '1 alcatra']],
  ['arroz, coxa e sobrecoxa', ['1 arroz', '1 coxa e sobrecoxa']],
  ['arroz, tempero alho e sal', ['1 arroz', '1 tempero alho e sal']],
  ['arroz, cabeça de alho e sal', ['1 arroz', '1 cabeça de alho', '1 sal']],
  ['arroz, biscoito de água e sal', ['1 arroz', '1 biscoito de água e sal']],
  ['arroz, biscoito piraquê água e sal', ['1 arroz', '1 biscoito piraquê água e sal']],
  ['arroz, cream cracker água e sal', ['1 arroz', '1 cream cracker água e sal']],
  ['arroz, galão de água e café', ['1 arroz', '1 galão de água', '1 café']],
  ['Feira: banana, maçã', ['1 banana', '1 maçã']],
  ['Amor, compra arroz e feijão por favor', ['1 arroz', '1 feijão']],
  ['coxa e sobrecoxa\niogurte morango e banana', ['1 coxa e sobrecoxa', '1 iogurte morango e banana']],
]) {
  test(`parseListText(${JSON.stringify(text)})`, () => {
    assert.deepEqual(
      parseListText(text).items.map(({ quantity, label }) => `${quantity} ${label}`),
      expectedLines,
    );
  });
}

test('returns rejected lines beside the accepted ones', () => {
  assert.deepEqual(parseListText('café\n0 leite'), {
    items: [{ label: 'café', quantity: 1, unit: 'un' }],
    rejectedLines: [{ text: '0 leite', error: 'quantityOutOfRange' }],
  });
  for (const text of ['café\n'.repeat(201), 'a e '.repeat(7000)]) {
    assert.deepEqual(parseListText(text), { items: [], rejectedLines: [{ text, error: 'tooManyItems' }] });
  }
  assert.equal(parseListText('leite, sem lactose, '.repeat(200)).items.length, 200);
});
