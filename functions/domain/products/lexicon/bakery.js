import { FLAVORS, SAVORY_FLAVORS } from './commonWords.js';

export const BAKERY_FAMILIES = [
  {
    aisle: 'bakery',
    types: [
      {
        name: 'Pão',
        subtypes: `Pão de Hambúrguer, Pão Hot Dog|Pão de Cachorro-Quente, Pão Sírio, Pão Delícia,
          Pão Bisnaguinha, Bisnaguinha, Baguete`,
      },
      {
        name: 'Pão de Forma',
        synonyms: 'Pão de Sanduíche',
        parents: 'Pão',
        brands: 'Pullman, Wickbold|Wick Bold, Visconti, Plus Vita, Seven Boys, Nutrella, Bauducco',
      },
      {
        name: 'Pão Francês',
        synonyms: 'Pão de Sal, Pão Cacetinho, Cacetinho, Pãozinho, Pão Carioquinha',
        parents: 'Pão',
        isWeighed: true,
      },
      { name: 'Pão de Queijo', brands: 'Forno de Minas', isWeighed: true },
      { name: 'Panetone', synonyms: 'Panettone', subtypes: 'Chocotone|Chocottone' },
      'Pão de Alho, Pão de Mel, Torrada',
    ],
    variants: `Integral, Multigrãos, Grãos, Artesanal, Artesano, Australiano, Sovado, Brioche, Centeio,
      Leite, Milho, Batata, Gergelim, sem Casca, Manteiga, Recheado/a, Recheio, Coco, Creme, Catupiry,
      Assado/a, Coquetel, Chocolate, Gotas, Frutas`,
    brands: 'Panco, Adria, Vitarella, Marilan, Kim, Charlotte, Santa Massa, Zinho, Rap 10',
  },
  {
    aisle: 'bakery',
    types: [
      `Bolo, Bolinho, Torta, Sonho, Cuca, Broa, Rosca, Rocambole, Croissant, Folhado, Sanduíche, Coxinha,
        Pastel, Pastelão, Empada, Esfiha, Enroladinho, Quiche, Salgado, Brownie, Churros`,
      { name: 'Quibe', synonyms: 'Kibe' },
    ],
    variants: `${FLAVORS}, ${SAVORY_FLAVORS}, Cenoura, Fubá, Milho, Cobertura, Doce de Leite,
      Leite Condensado, Goiabada, Catupiry, Salsicha, Camarão`,
    brands: 'Bauducco, Ana Maria, Pullman, Panco',
  },
];
