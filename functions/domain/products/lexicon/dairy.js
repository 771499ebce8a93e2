import { FLAVORS } from './commonWords.js';

const DAIRY_BRANDS = `Italac, Piracanjuba, Itambé, Nestlé, Tirol, Elegê, Betânia, Parmalat, Batavo, Frimesa,
  Vigor, Danone, Jussara, Shefa, Líder, Quatá, Paulista, Camponesa, Dália, CCGL, Languiru, Piá, Santa Clara,
  Mococa, Verde Campo, Bom Leite, Cemil, Porto Alegre, Aviação, Président, Tirolez, Scala, Polenghi, Davaca,
  Valelac, Regina, Leco, Matilat, Triângulo, Aurora`;

export const DAIRY_FAMILIES = [
  {
    aisle: 'dairy',
    types: [
      { name: 'Leite', brands: 'Ninho, Molico, Leitíssimo', typeByUnit: { g: 'Leite em Pó' } },
      { name: 'Leite Condensado', brands: 'Moça', aisle: 'pantry' },
      { name: 'Leite em Pó', aisle: 'pantry' },
      { name: 'Creme de Leite', aisle: 'pantry' },
      { name: 'Composto Lácteo', aisle: 'pantry' },
      { name: 'Bebida Vegetal', subtypes: 'Leite de Soja, Leite de Amêndoas, Leite de Aveia, Leite Vegetal' },
      'Mistura Láctea, Creme Culinário, Chantilly, Nata',
    ],
    variants:
      'Integral, Desnatado/a, Semidesnatado/a|Semi Desnatado, sem Lactose|Zero Lactose, Condensado/a, Pó',
    descriptors: 'Instantâneo/a',
    neutralWords: 'Longa Vida, Tampa Rosca, Edge',
    brands: `${DAIRY_BRANDS}, Campos do Jordão, Glória, Nilza, Leitesol, La Vaquita, Amélia, Chantmix`,
  },
  {
    aisle: 'dairy',
    types: [
      { name: 'Iogurte', subtypes: 'Grego', brands: 'Activia, Danone, Danoninho, Corpus, Chambinho, Yopro' },
      { name: 'Leite Fermentado', brands: 'Yakult, Chamyto' },
      { name: 'Bebida Láctea', brands: 'Toddynho, Pirakids' },
      { name: 'Sobremesa', brands: 'Danette, Chandelle' },
      'Coalhada, Petit Suisse',
    ],
    variants: `Natural, Integral, Desnatado/a, Parcialmente, Grego, Fermentado/a, sem Lactose|Zero Lactose,
      ${FLAVORS}, Vitamina, Cereal, Aveia, Flocos, Salada, Cenoura, Pedaços, Frutas Amarelas, Polpa`,
    descriptors: 'Líquido/a',
    brands: `${DAIRY_BRANDS}, Carolina, Ninho, Molico, Neston, Isis`,
  },
  {
    aisle: 'dairy',
    types: [
      { name: 'Manteiga', brands: 'Itacolomy' },
      {
        name: 'Margarina',
        synonyms: 'Creme Vegetal',
        flavorStem: 'manteiga',
        brands: 'Qualy, Doriana, Delícia, Claybom, Becel, Primor, Deline, Cremosy',
      },
      { name: 'Requeijão', brands: 'Poços de Caldas, Catupiry, Danúbio' },
      { name: 'Cream Cheese', brands: 'Philadelphia' },
      'Creme de Ricota',
    ],
    variants: 'com Sal, sem Sal, Light, Amanteigado/a, Cheddar',
    descriptors: 'Cremoso/a, Extra',
    neutralWords: 'Copo, Tablete',
    brands: DAIRY_BRANDS,
  },
  {
    aisle: 'dairy',
    isWeighed: true,
    types: [
      {
        name: 'Queijo',
        subtypes: 'Mussarela, Parmesão, Coalho, Provolone, Gorgonzola, Ricota, Cheddar, Brie',
        brands: 'Polenguinho',
      },
    ],
    variants: `Mussarela, Parmesão, Ralado/a, Prato, Coalho, Minas Frescal, Minas Padrão, Minas, Frescal,
      Fresco/a, Padrão, Meia Cura, Provolone, Gorgonzola, Ricota, Cheddar, Cottage, Reino, Colonial, Gouda,
      Búfala, Fatiado/a|Fatia, Lanche, Artesanal, Interfolhado/a, Processado/a, Canastra, Uruguaio/a`,
    brands: `${DAIRY_BRANDS}, Faixa Azul, Teixeira, Gran Mestri, Natville, Cruzília, Três Marias,
      Bom Destino, Faco, São Francisco, Mestre Cuca, Três Barras, Ipanema`,
  },
  {
    aisle: 'dairy',
    types: [
      { name: 'Ovo', isCounted: true, isCountedByPiece: true, typeByUnit: { g: 'Ovo de Páscoa' } },
      { name: 'Ovo de Codorna', isCountedByPiece: true },
    ],
    variants: 'Branco/a, Vermelho/a, Caipira, Grande, Extra, Médio/a, Jumbo, Ômega',
    neutralWords: 'Galinha, Granja',
    brands: 'Mantiqueira, Naturovos, Santa Mônica, Satoshi, Enavis, Sonovo',
  },
];
