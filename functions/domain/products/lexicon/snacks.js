import { FLAVORS, SAVORY_FLAVORS } from './commonWords.js';

export const SNACK_FAMILIES = [
  {
    aisle: 'snacks',
    types: [
      {
        name: 'Biscoito',
        synonyms: 'Bolacha',
        subtypes: 'Wafer, Cookie, Rosquinha, Cream Cracker, Sequilho',
        brands: `Oreo, Trakinas, Passatempo, Negresco, Club Social, Bono, Nesfit, Belvita, Treloso, Calipso,
          Crocantíssimo`,
      },
    ],
    variants: `Cream Cracker, Cracker, Água e Sal, Maizena|Maisena, Maria, Recheado/a, Wafer, Rosquinha,
      Cookie, Salgado/a, Amanteigado/a, Manteiga, Champagne, Polvilho, Laminado/a, Coberto/a, Gergelim,
      ao Leite, Leite, Integral, Presunto, Queijo, ${FLAVORS}`,
    brands: `Marilan, Vitarella, Piraquê, Bauducco, Nestlé, Mabel, Triunfo, Adria, Isabela, Parati, Zabet,
      Renata, Fortaleza, Richester, Aymoré, Pilar, Rancheiro, Orquídea, Garoto, Lacta, Toddy, Panco, Galo,
      Ninfa, Zezé, Capricche`,
  },
  {
    aisle: 'snacks',
    types: [
      {
        name: 'Chocolate',
        synonyms: 'Barra de Chocolate',
        brands: `Lacta, Garoto, Hershey's, Neugebauer, Lindt, Milka, KitKat|Kit Kat, Bis, Talento, Baton,
          Diamante Negro, Laka, Suflair, Prestígio, Chokito, Snickers, Twix, Trento, Kinder, Alpino, Crunch`,
      },
      { name: 'Bombom', brands: 'Sonho de Valsa, Ouro Branco, Ferrero Rocher' },
      {
        name: 'Ovo de Páscoa',
        synonyms: 'Ovo de Chocolate, Ovo Surpresa, Ovo de Colher',
        brands: 'Lacta, Garoto, Kinder, Tortuguita',
      },
      'Trufa, Alfajor',
    ],
    variants: `ao Leite, Meio Amargo, Amargo, Branco/a, Cacau, Avelã, Amendoim, Castanha, Flocos, Caramelo,
      Crocante, Especialidades, Favoritos, Sortido/a, Dark, Café, Brigadeiro, Morango, Coco, Chocolate`,
    descriptors: 'Barra|Tablete',
    brands: 'Nestlé, Arcor, Harald',
  },
  {
    aisle: 'snacks',
    types: [
      { name: 'Salgadinho', brands: 'Doritos, Cheetos, Fandangos, Torcida, Cebolitos, Baconzitos' },
      { name: 'Batata Palha', synonyms: 'Palha' },
      {
        name: 'Batata Chips',
        synonyms: 'Batata Frita, Batata Ondulada',
        brands: `Ruffles, Lay's, Pringles, Sensações`,
      },
    ],
    variants: `${SAVORY_FLAVORS}, Milho, Nacho, Extra Fina, Sal Marinho`,
    brands: 'Elma Chips, Yoki, Visconti',
  },
  {
    aisle: 'snacks',
    isWeighed: true,
    types: [
      `Amendoim, Castanha, Nozes, Amêndoa, Pistache, Damasco, Tâmara, Frutas Secas, Frutas Cristalizadas,
        Banana Passa, Banana Chips`,
    ],
    variants:
      'Caju, Pará|Brasil, Torrado/a, Salgado/a, sem Casca, sem Pele, Japonês, Caramelizado/a, Graúdo/a',
    brands: 'Dori, Santa Helena, Yoki, Kukamar',
  },
  {
    aisle: 'snacks',
    types: [
      { name: 'Bala', subtypes: 'Drops, Pastilha', brands: 'Fini, Halls, Mentos, Tic Tac, Freegells' },
      { name: 'Chiclete', synonyms: 'Goma de Mascar, Goma, Chicle', brands: 'Trident, Bubbaloo' },
      { name: 'Paçoca', brands: 'Paçoquita' },
      { name: 'Barra de Cereal', synonyms: 'Barrinha, Cereal em Barra' },
      `Pirulito, Marshmallow, Cocada, Bananada, Torrone, Pé de Moleque, Pé de Moça, Rapadura,
        Barra de Proteína`,
    ],
    variants: `${FLAVORS}, Menta, Hortelã, Tutti Frutti, Melancia, Gelatina, Canela`,
    brands: 'Dori, Docile, Arcor, Haribo, Florestal, Nutry',
  },
  {
    aisle: 'frozen',
    types: [{ name: 'Sorvete', brands: 'Kibon, Cornetto' }, { name: 'Picolé', brands: 'Magnum' }, 'Açaí'],
    variants: `${FLAVORS}, Napolitano, Flocos, Creme, Sundae, Leite`,
  },
];
