import { FLAVORS } from './commonWords.js';

export const BEVERAGE_FAMILIES = [
  {
    aisle: 'beverages',
    types: [
      {
        name: 'Refrigerante',
        subtypes: 'Guaraná, Soda',
        brands: 'Coca-Cola|Coca, Fanta, Pepsi, Sprite, Kuat, Sukita, Dolly, Schweppes, H2OH, Fruki, Itubaína',
      },
      { name: 'Água Tônica', synonyms: 'Tônica' },
      { name: 'Energético', synonyms: 'Bebida Energética', brands: 'Red Bull, Monster, Baly' },
      { name: 'Isotônico', brands: 'Gatorade, Powerade' },
    ],
    variants: `Zero|Zero Açúcar|sem Açúcar, Guaraná, Laranja, Uva, Limão, Tônica, Citrus, Twist,
      Retornável, Tropical, Melancia, Açaí`,
    descriptors: 'Cola',
    brands: 'Antarctica, Schin, Charrua, Indaiá',
  },
  {
    aisle: 'beverages',
    types: [
      {
        name: 'Água Mineral',
        synonyms: 'Água',
        brands: 'Crystal, Indaiá, Minalba, Bonafont, Lindoya, Santa Joana, São Lourenço',
      },
      { name: 'Água de Coco', brands: 'Kero Coco, Sococo' },
      'Água Saborizada',
      { name: 'Gelo', aisle: 'frozen' },
    ],
    variants: 'com Gás|Gaseificada|com G',
    descriptors: 'sem Gás|sem G',
  },
  {
    aisle: 'beverages',
    types: [
      {
        name: 'Suco',
        synonyms: 'Néctar',
        brands: `Del Valle, Maguary, Dafruta, Natural One, Suvalan, Kapo, Tial, Prat's`,
        typeByUnit: { g: 'Refresco' },
      },
      {
        name: 'Refresco',
        synonyms: 'Suco em Pó, Refresco em Pó',
        brands: 'Tang, Mid, Frisco, Clight, Trink',
      },
      { name: 'Polpa', synonyms: 'Polpa de Fruta', aisle: 'frozen' },
      'Bebida, Xarope, Groselha',
    ],
    variants: `Integral, Natural, Concentrado/a, ${FLAVORS}, Acerola, Cajá, Graviola, Cupuaçu, Limonada,
      Frutas Cítricas, Tinto, Fresh, Groselha`,
    brands: `Aurora, Aliança, Salton, Garibaldi, Campo Largo, Pérgola, Casa Madeira, Purity, Ades, Brasfrut,
      De Marchi, Demarchi`,
  },
  {
    aisle: 'beverages',
    types: [
      {
        name: 'Cerveja',
        subtypes: 'Chopp',
        brands: `Skol, Brahma, Heineken, Itaipava, Budweiser, Amstel, Stella Artois|Stella, Corona,
          Eisenbahn, Bohemia, Petra, Spaten, Devassa, Kaiser, Patagonia, Michelob, Baden Baden`,
      },
    ],
    variants: 'Malzbier, IPA, Weiss, Amber, Zero|sem Álcool|Zero Álcool, Duplo Malte, Latão',
    descriptors: 'Pilsen, Lager, Puro Malte, Long Neck',
    brands: 'Antarctica, Schin, Crystal, Império, Polar, Colorado',
  },
  {
    aisle: 'beverages',
    types: [
      { name: 'Vinho', brands: 'Concha y Toro, Casillero del Diablo, Chilano, Casal Garcia' },
      'Espumante',
      { name: 'Sidra', brands: 'Cereser' },
    ],
    variants: `Tinto, Branco/a, Rosé, Seco/a, Suave, Brut, Moscatel, Moscato, Frisante, Cabernet, Sauvignon,
      Blanc, Merlot, Malbec, Carménère, Chardonnay, Lambrusco, Bordô, Reserva, Reservado, Chileno,
      Argentino, Português, Italiano/a`,
    brands: 'Miolo, Salton, Aurora, Pérgola, Garibaldi, Chandon, Santa Helena, Quinta do Morgado',
  },
  {
    aisle: 'beverages',
    types: [
      { name: 'Cachaça', synonyms: 'Aguardente, Pinga', brands: 'Pitú, Ypióca, Velho Barreiro, Sagatiba' },
      { name: 'Vodka', synonyms: 'Vodca', brands: 'Smirnoff, Absolut, Orloff' },
      { name: 'Whisky', synonyms: 'Uísque', brands: `Johnnie Walker, Jack Daniel's` },
      'Gin, Rum, Licor, Conhaque, Coquetel, Saquê',
    ],
    variants: 'Ice, Prata, Ouro, Limão',
  },
  {
    aisle: 'beverages',
    types: [
      { name: 'Chá', subtypes: 'Mate|Matte' },
      { name: 'Erva-Mate', synonyms: 'Chimarrão, Tereré' },
    ],
    variants: `Camomila, Cidreira, Erva-Doce, Hortelã, Boldo, Mate|Matte, Preto/a, Verde, Hibisco, Capim,
      Canela, Limão, Maçã, Pêssego, Frutas Vermelhas, Gengibre, Mel`,
    brands: 'Leão, Dr. Oetker|Oetker, Madrugada, Real, Twinings, Lipton, Barão, Maratá',
  },
];
