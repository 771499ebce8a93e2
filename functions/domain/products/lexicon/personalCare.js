import { SCENTS } from './commonWords.js';

export const PERSONAL_CARE_FAMILIES = [
  {
    aisle: 'personalCare',
    types: [
      { name: 'Sabonete', brands: 'Lux, Palmolive, Protex, Francis, Phebo, Albany, Flor de Ypê, Even' },
    ],
    variants: `Suave, Hidratante, Hidratação, Líquido/a, Íntimo, ${SCENTS}, Rosas, Amêndoas, Aveia, Óleo,
      Karité, Orquídeas, Buquê, Lótus, Camélia, Gardênia, Aloe, Baunilha, Pêssego, Maçã, Morango, Leite,
      Glicerina, Naturals, Botanicals, Esfoliação Delicada, Limpeza Profunda, Nutritivo, Antibacterial,
      Chá Verde, Algas Marinhas, Hora do Sono, Feminino/a, Argan, Água de Coco, Manteiga`,
    descriptors: 'Barra',
    brands: `Dove, Nivea, Rexona, Johnson's, Granado, Ypê, Baruel, Xuxinha, Flores & Vegetais, Senador`,
  },
  {
    aisle: 'personalCare',
    types: [
      {
        name: 'Creme Dental',
        synonyms: 'Pasta de Dente, Gel Dental, Pasta Dental',
        brands: 'Colgate, Sorriso, Oral-B, Close Up, Sensodyne, Tandy',
      },
      {
        name: 'Escova Dental',
        synonyms: 'Escova de Dente',
        brands: 'Colgate, Sorriso, Oral-B, Reach, Tek',
        isCounted: true,
      },
      { name: 'Fio Dental', synonyms: 'Fita Dental', brands: 'Hillo' },
      {
        name: 'Enxaguante Bucal',
        synonyms: 'Enxaguante, Antisséptico Bucal, Antisséptico',
        brands: 'Listerine, Cepacol, Plax',
      },
    ],
    variants: `Tripla Ação, Total, Máxima Proteção, Anticáries, Menta, Hortelã, Luminous White, Whitening,
      Clean, Mint, Macio/a, Médio/a, Duro/a, Gengivas, Essencial, Natural, Extracts, Infantil, Indicator,
      Twister`,
    brands: `Johnson's, Condor, Even`,
  },
  {
    aisle: 'personalCare',
    types: [
      { name: 'Shampoo', brands: 'Seda, Pantene, Elseve, TRESemmé, Head & Shoulders, Clear' },
      { name: 'Tintura', synonyms: 'Coloração, Tinta de Cabelo', brands: 'Koleston' },
      `Condicionador, Creme de Pentear, Creme para Pentear, Creme de Tratamento, Máscara, Óleo Capilar,
        Gel Fixador`,
    ],
    variants: `Anticaspa, Hidratação, Reconstrução, Restauração, Nutrição, Liso, Perfeito, Cachos Definidos,
      Cachos, Ceramidas, Babosa, Cabelo, Lavanda`,
    brands: `Dove, Monange, Palmolive, Suave, Skala, Salon Line, Niely, Neutrox, Kolene, Darling, Johnson's,
      Baruel, Granado, Xuxinha, Flores & Vegetais`,
  },
  {
    aisle: 'personalCare',
    types: [
      { name: 'Desodorante', synonyms: 'Antitranspirante', brands: 'Rexona, Axe, Above, Old Spice' },
      { name: 'Hidratante', synonyms: 'Loção Hidratante, Creme Hidratante, Loção', brands: 'Davene, Paixão' },
      { name: 'Protetor Solar', synonyms: 'Filtro Solar', brands: 'Sundown' },
      `Creme, Gel, Protetor, Talco, Esmalte, Acetona, Algodão, Esfoliante, Curativo, Preservativo,
        Óleo de Babosa, Óleo de Jaborandi,
        Óleo Corporal, Óleo de Amêndoas, Óleo de Rícino, Óleo de Argan, Óleo de Banana, Óleo de Cabelo,
        Sal de Banho, Água Oxigenada, Água Micelar, Leite de Rosas, Leite de Colônia, Leite de Magnésia,
        Manteiga de Cacau, Sal de Fruta, Soro Fisiológico, Esponja de Banho`,
      { name: 'Hastes Flexíveis', synonyms: 'Cotonete, Hastes' },
    ],
    variants: `Aerossol, Roll-On, Spray, Stick, Creme, Masculino/a|Men, Feminino/a|Women|Woman, Invisible,
      Clinical, Antibacteriano/a, Hipoalergênico/a, Hidratação, Intensiva, Aveia, Leite, Corporal, Facial,
      Labial, FPS`,
    brands: `Nivea, Dove, Monange, Suave, Gillette, Bozzano, Johnson's, Neutrogena, Risqué, Colorama,
      Impala, Topz, Cottonbaby`,
  },
  {
    aisle: 'personalCare',
    types: [
      {
        name: 'Aparelho de Barbear',
        synonyms: 'Barbeador, Gilete, Lâmina de Barbear',
        brands: 'Prestobarba, Gillette, Bic',
      },
      { name: 'Espuma de Barbear', synonyms: 'Creme de Barbear' },
      'Aparelho, Espuma',
    ],
    variants: 'Ultragrip, Comfort, Lâminas, Móvel, Normal, Sensitive, Mach',
  },
  {
    aisle: 'personalCare',
    isCounted: true,
    types: [
      { name: 'Absorvente', subtypes: 'Protetor Diário', brands: 'Sempre Livre, Intimus, Always, Sym' },
    ],
    variants: 'com Abas, sem Abas, Abas, Noturno, Suave, Seca, Adapt, Especial, Interno, Gel, Perfume',
  },
  {
    aisle: 'personalCare',
    isCounted: true,
    types: [
      {
        name: 'Papel Higiênico',
        brands: 'Neve, Personal, Sublime, Mili, Duetto, Cotton, Mimmo, Mirafiori, Paloma',
      },
      {
        name: 'Papel Toalha',
        synonyms: 'Toalha de Papel',
        brands: 'Snob, Yuri, Kitchen, Malu',
        aisle: 'household',
      },
      { name: 'Guardanapo', synonyms: 'Guardanapo de Papel', aisle: 'household' },
      'Lenço de Papel',
    ],
    variants: 'Folha Dupla, Folha Simples, Folha Tripla, Folhas, Decorado/a',
    descriptors: 'Neutro/a, Compacto/a',
    brands: 'Absoluto, Caprice, Scott, Scala, Stylus',
  },
  {
    aisle: 'baby',
    types: [
      {
        name: 'Fralda',
        brands: 'Pampers, Huggies, Babysec, Pom Pom, MamyPoko, Cremer, Bigfral',
        isCounted: true,
      },
      {
        name: 'Lenço Umedecido',
        synonyms: 'Toalha Umedecida, Toalhinha Umedecida, Toalhinha, Lenço',
        brands: 'Huggies, Piquitucho, Pampers',
        isCounted: true,
      },
      { name: 'Creme para Assaduras', synonyms: 'Pomada', brands: 'Huggies, Hipoglós, Bepantol' },
      { name: 'Fórmula Infantil', brands: 'Aptamil, Nan, Nestogeno' },
    ],
    variants: `RN, P, M, G, XG, XXG, Mega, Hiper, Jumbo, Supreme Care, Supreme, Tripla Proteção, Pants,
      Shortinho, Roupinha, Geriátrico/a`,
    neutralWords: 'Descartável',
    brands: `Turma da Mônica, Fofura, Johnson's, Personal`,
  },
];
