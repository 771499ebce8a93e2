import { SCENTS } from './commonWords.js';

const CLEANING_BRANDS = `Ypê, Minuano, Brilux, Girando Sol, Suprema, Urca, Triex, Barbarex, Candura, Dragão,
  Bombril, Limpol, Búfalo, Zupp`;

export const CLEANING_FAMILIES = [
  {
    aisle: 'cleaning',
    types: [{ name: 'Detergente', synonyms: 'Lava Louça, Detergente de Louça', brands: 'Limpol, Finish' }],
    variants: 'Neutro/a, Limão, Coco, Maçã, Clear, Cristal, Lavanda, Capim, Marine, Gel, Máquina',
    neutralWords: 'Líquido/a',
    brands: CLEANING_BRANDS,
  },
  {
    aisle: 'cleaning',
    types: [
      {
        name: 'Sabão',
        subtypes: 'Sabão em Pasta',
        smallPackType: 'Sabonete',
        typeByUnit: { ml: 'Sabão Líquido' },
      },
      { name: 'Lava Roupa', typeByUnit: { g: 'Sabão em Pó', ml: 'Sabão Líquido' } },
      {
        name: 'Sabão em Pó',
        synonyms: 'Lava Roupa em Pó, Detergente em Pó',
        parents: 'Sabão, Lava Roupa',
        brands: 'Omo, Tixan, Surf, Brilhante, Ariel, Ala',
        typeByUnit: { ml: 'Sabão Líquido' },
      },
      { name: 'Sabão Líquido', synonyms: 'Lava Roupa Líquido', parents: 'Sabão, Lava Roupa' },
      {
        name: 'Sabão em Barra',
        smallPackType: 'Sabonete',
        synonyms: 'Barra de Sabão, Sabão em Pedra, Sabão em Pedaço, Sabão Glicerinado',
        subtypes: 'Sabão Neutro',
        parents: 'Sabão',
        typeByUnit: { ml: 'Sabão Líquido' },
      },
    ],
    variants: `${SCENTS}, Pó, Neutro/a, Multiação, Lavagem Perfeita, Puro Cuidado, Maciez, Hortênsia,
      Bicarbonato, Concentrado/a`,
    descriptors: 'Líquido/a, Glicerinado',
    brands: `${CLEANING_BRANDS}, Bem-Te-Vi, Absoluto, Sonho, Apyce, Razzo, Assolan, Gota Limpa`,
  },
  {
    aisle: 'cleaning',
    types: [
      {
        name: 'Amaciante',
        synonyms: 'Amaciante de Roupa',
        brands: 'Downy, Comfort, Mon Bijou, Fofo, Amacitel, Baby Soft',
      },
    ],
    variants: `Aconchego, Concentrado/a, Azul, Carinho, Ternura, Brisa, Intenso, Pureza, ${SCENTS}`,
    brands: `${CLEANING_BRANDS}, Sonho, Bem-Te-Vi`,
  },
  {
    aisle: 'cleaning',
    types: [
      { name: 'Desinfetante', brands: 'Pinho Sol, Pinho Bril, Pinho Trop, Lysoform, Sanol, Kalipto' },
      { name: 'Água Sanitária', synonyms: 'Cândida, Cloro', brands: 'Qboa, Clorito, Super Globo' },
      {
        name: 'Limpador',
        synonyms: 'Limpa, Limpeza',
        subtypes: 'Multiuso|Multi Uso, Desengordurante',
        brands: 'Veja, Uau, Ajax, Cif, Destac, Azulim, Mr. Músculo',
      },
      { name: 'Alvejante', synonyms: 'Tira Manchas', brands: 'Vanish' },
      { name: 'Saponáceo', brands: 'Sapólio, Radium' },
      {
        name: 'Odorizador',
        synonyms: 'Aromatizante, Aromatizador, Odorizante, Purificador, Difusor',
        brands: 'Glade, Bom Ar',
      },
      {
        name: 'Desodorizador Sanitário',
        synonyms: 'Pedra Sanitária, Pastilha Sanitária, Pastilha Adesiva, Desodorizador',
        brands: 'Pato, Harpic',
      },
      `Álcool, Lustra Móveis, Removedor, Cera, Soda Cáustica, Querosene, Água Perfumada, Água de Passar,
        Água para Tecidos, Água Destilada, Gel Adesivo, Naftalina`,
    ],
    variants: `${SCENTS}, Multiuso|Multi Uso, Desengordurante, Pinho, Silvestre, Violeta, Campestre,
      Citronela, Sanitário/a, Banheiro, Piso, Vidros, Alumínio, Pesada, Gel, Cloro, Ativo, Ambiente,
      Uso Geral, Limpeza`,
    brands: `${CLEANING_BRANDS}, Zulu, Coperalcool, Vim, Bravo, Poliflor, Coala`,
  },
  {
    aisle: 'cleaning',
    types: [
      {
        name: 'Esponja',
        synonyms: 'Bucha, Esponja de Louça',
        brands: 'Scotch-Brite|Scotch, Esfrebom, Tinindo, Brilhus',
      },
      {
        name: 'Lã de Aço',
        synonyms: 'Esponja de Aço, Esponja de Lã de Aço, Palha de Aço',

        brands: 'Bombril, Assolan',
      },
      { name: 'Pano', brands: 'Perfex' },
      `Flanela, Vassoura, Rodo, Balde, Luva, Esfregão, Mop, Pá, Prendedor, Espanador, Escova Sanitária,
        Escova de Roupa`,
    ],
    variants:
      'Multiuso|Multi Uso, Dupla Face, Metálico/a, Chão, Prato, Microfibra, Cabo, Látex, Madeira, Limpeza',
    brands: 'Ypê, Bettanin, Limppano, Condor, Noviça, Alklin, Santa Maria',
  },
  {
    aisle: 'cleaning',
    types: [{ name: 'Saco de Lixo', brands: 'Dover Roll, Embalixo', isCounted: true }],
    variants: 'Reforçado/a, Resistente, Banheiro, Pia, Reciclado/a',
  },
  {
    aisle: 'cleaning',
    types: [
      { name: 'Inseticida', brands: 'SBP, Raid, Baygon, Mortein, Mat Inset' },
      { name: 'Repelente', brands: 'Off, Repelex' },
    ],
    variants: 'Aerossol, Multi, Elétrico/a, Noites, Citronela, Eucalipto, Loção, Spray',
  },
];
