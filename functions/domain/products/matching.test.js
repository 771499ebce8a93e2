import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanProductName } from './cleanName.js';
import { getLabelIndexKeys, getProductIndexKeys, matchesListItem } from './matching.js';

// Label, matching descriptions, other descriptions.
const CASES = [
  [
    'leite',
    'LTE UHT ITALAC INT 1L|LEITE DESN ELEGE',
    'CR LEITE ITALAC 200G|LEITE MOCA 395G|LEITE NINHO 380G|DOCE DE LEITE',
  ],
  [
    'Leite Italac Integral 1 L',
    'LTE UHT ITALAC INT 1L|LEITE L VIDA INTEG ITALAC TP 1000ML|LEITE ITALAC INTEGRA',
    'LTE ITALAC DESN 1L|LEITE TIROL INT 1L',
  ],
  ['leite (desnatado) (se tiver)', 'LEITE TIROL DESN 1L', 'LEITE TIROL INT 1L'],
  ['leite sem lactose', 'LEITE TIROL Z/LACT 1L|LEITE S/LACTOSE ITALAC', 'LEITE TIROL INT 1L'],
  ['arroz 5kg', 'ARR CAMIL T1 5KG|TIO JOAO 5KG PARB|ARROZ TIO JOAO PARB 5', 'ARROZ CAMIL 1KG|ARROZ CAMIL'],
  ['coca zero', 'REFRIG COCA COLA S/ACUCAR 2L|COCA-COLA ZERO LT', 'COCA COLA 2L|PEPSI ZERO 2L'],
  [
    'água com gás',
    'AG MIN CRYSTAL C/GAS 1,5L|AG MIN ZORBA C/G 510ML',
    'AG MIN ZORBA S/G 510ML|AGUA MIN CRYSTAL S/GAS|AGUA SANIT YPE 2L',
  ],
  [
    'sabão em pó',
    'DET PO OMO 800G|LAVA ROUPAS TIXAN 1KG|OMO LAV PERF 1,6KG',
    'SABAO LIQ OMO 3L|SAB LUX 85G|DET YPE 500ML',
  ],
  ['muçarela', 'QJO MUSS TIROLEZ FAT|MOZZARELLA SCALA KG', 'PIZZA MUSSARELA SADIA|QJO PRATO KG'],
  ['laranjas', 'LARANJA BAHIA KG|HF LARANJA LIMA', 'FANTA LARANJA 2L|SUCO LARANJA 1L|LARANJA DO POMAR 900ML'],
  [
    'batata',
    'BATATA ASTERIX KG|BATATA PCT 2KG',
    'BATATA DOCE KG|BATATA RUFFLES|BATATA ZORBA 90G|BATATA SADIA 2KG',
  ],
  ['bananas 6 un', 'BANANA PRATA KG', 'BANANA PASSA 100G'],
  ['arroz branco', 'ARROZ CAMIL T1 5KG|ARROZ BCO URBANO', 'ARROZ CAMIL PARB 5KG'],
  ['cerveja lata', 'CERV SKOL LT 350ML', 'CERV SKOL 600ML'],
  ['pães', 'PAO FRANCES KG|PAO FORMA PANCO', 'PAO DE QUEIJO KG'],
  ['ovos 6 un', 'OVO BCO C/6|OVOS VERM C/30', 'OVO LACTA 170G|MAC OVOS ADRIA 500G'],
  ['kombucha', 'KOMBUCHA ZORBA 300ML|BEB KOMBUC LIMAO', 'CHA LEAO 16G'],
  ['café zorba', 'CAFE ZORB 500G', 'CAFE PILAO 500G'],
  ['ARROZ TIO JOAO PARB 5', 'ARROZ PARB TIO JOAO 5KG', 'ARROZ PARB TIO JOAO 1KG'],
  ['REFRIG SPRITE PET 1,5', 'SPRITE 1,5L', 'SPRITE 2L'],
  ['sprite 1,5l', 'REFRIG SPRITE PET 1,5', 'REFRIG SPRITE PET 2,5'],
  ['CHICLETE CX TRIDENT MEN', 'TRIDENT MENTA 25G', 'TRIDENT CANELA 25G'],
  ['lasanha perdigão bolonhesa', 'LASANHA CX PERDIGAO BO', 'LASANHA CX PERDIGAO FR|LASANHA CX PERDIGAO'],
  ['LASANHA CX PERDIGAO BO', 'LASANHA BOLONHESA PERDIGAO 600G', 'LASANHA CALABRESA PERDIGAO 600G'],
  ['iogurte batavo', 'IOGURTE MORANGO BA', 'IOGURTE NINHO MACA/BA'],
  ['tekitos seara', 'TEKITOS SEARA PCT 900G', 'SOBRECOXA SEARA PCT 900G'],
  ['salsicha', 'SALSICH ZORBA 500G', 'SALSICHAO ZORBA KG'],
  ['chocolate', 'CH LACTA AO LEITE 80G', 'CH HAVAIANAS AZUL 39/40'],
  [
    'frango',
    'FRANGO INTEIRO CONG KG|COXA FGO KG|SOBRECOXA FRANGO PE',
    'PE DE FRANGO KG|FIGADO FGO BDJ|FRANGO MOELA KG',
  ],
  ['coração de frango', 'CORACAO FGO KG|FRANGO CORACAO BDJ', 'COXA FGO KG'],
  ['peito de frango', 'MEIO PEITO FGO BDJ', 'PEITO PERU FAT BDJ'],
  ['arroz', 'ARROZ ZORBA 5KG', 'ARROZ P/CAES ZORBA 5KG'],
  ['arroz para cachorro', 'ARROZ P/CAES ZORBA 5KG', 'ARROZ ZORBA 5KG'],
  ['shampoo', 'SH SEDA 325ML', 'SHAMPOO ANTIPULGAS ZORBA 700ML|SHAMPOO AUTOMOTIVO 1L'],
  ['vinho', 'VINHO GATO PARDO 750ML', 'VINAGRE VINHO TINTO 750ML'],
  [
    'manteiga',
    'MANTEIGA QUALY 200G|AVIACAO MANTEIGA 200G',
    'DORIANA MANTEIGA 500G|MARG DELICIA SABOR MANTEIGA',
  ],
  [
    'barras de sabão',
    'SABAO BARRA YPE 5X180G|SABAO PEDRA ZORBA 200G',
    'SAB BARRA ZORBA 85G|SABAO PO OMO 800G',
  ],
  ['cerveja (fardo)', 'CERV SKOL LT 350ML', 'REFRIG SPRITE 2L'],
  ['PERA WILLIAMS CRFO KG', 'PERA WILLIAMS KG', 'LARANJA PERA KG'],
].map(([label, matches, nonMatches]) => ({
  label,
  matches: matches.split('|'),
  nonMatches: nonMatches.split('|'),
}));

for (const { label, matches, nonMatches } of CASES) {
  test(label, () => {
    assert.deepEqual(
      [...matches, ...nonMatches].filter((rawName) => matchesListItem(label, rawName)),
      matches,
    );
    for (const rawName of matches) {
      assert.ok(
        getLabelIndexKeys(label).some((key) => getProductIndexKeys(rawName).includes(key)),
        rawName,
      );
    }
  });
}

test('a description matches itself and its clean name', () => {
  for (const rawName of CASES.flatMap(({ matches, nonMatches }) => [...matches, ...nonMatches])) {
    assert.ok(matchesListItem(rawName, rawName), rawName);
    assert.ok(matchesListItem(cleanProductName(rawName), rawName), cleanProductName(rawName));
  }
});

test('a label without a word matches nothing', () => {
  for (const label of ['', '1kg', '???', 'de'])
    assert.equal(matchesListItem(label, 'ARROZ DE FESTA 1KG'), false);
});
