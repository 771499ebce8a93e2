import { FLAVORS, SAVORY_FLAVORS } from './commonWords.js';

const GRAIN_BRANDS = `Yoki, Hikari, Sanjer, Kisabor, Kinino, Kodilar, Ponzan, Zaeli, Sinhá, Kicaldo, Pachá,
  Amafil, Fritz & Frida`;

export const PANTRY_FAMILIES = [
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Arroz',
        brands: 'Tio João, Prato Fino, Blue Ville, Blueville, Pilecco, Namorado, Rampinelli, Ráris',
      },
    ],
    variants: 'Parboilizado, Integral, Arbóreo, Cateto, Japonês',
    descriptors: 'Branco|Agulhinha|Polido',
    neutralWords: 'Longo Fino',
    brands: `Camil, Urbano, Biju, Meu Biju, Panela de Ferro, Máximo, Buriti, Sepé, Emoções, Solito, Codil,
      Sobradinho, Kiarroz, Pop`,
  },
  {
    aisle: 'pantry',
    types: [
      { name: 'Feijão', brands: 'Kicaldo, Caldo Bom, Caldo Nobre, Combrasil' },
      'Lentilha, Grão-de-Bico, Soja',
    ],
    variants: `Carioca|Carioquinha, Preto/a, Branco/a, Vermelho/a, Fradinho, Corda, Macassar, Rajado/a,
      Jalo, Mulatinho, Grãos`,
    brands: `Camil, Urbano, Biju, Meu Biju, Turquesa, Broto Legal, Tio João, Máximo, ${GRAIN_BRANDS}`,
  },
  {
    aisle: 'pantry',
    types: [
      { name: 'Açúcar', brands: 'União, Caravelas, Guarani, Alto Alegre, Da Barra, Glaçúcar' },
      { name: 'Adoçante', brands: 'Zero Cal, Adocyl, Linea, Finn' },
    ],
    variants:
      'Refinado, Cristal, Demerara, Mascavo, Confeiteiro, Sacarina, Sucralose, Stevia, Ciclamato, Naturale',
    brands: "Colombo, Itamarati, Petribu, Olho d'Água, Native, Delta, Lowçucar",
  },
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Café',
        synonyms: 'Pó de Café',
        brands: 'Pilão, 3 Corações|Três Corações, Melitta, Nescafé, Pelé, Caboclo, Evolutto, Orfeu',
      },
      {
        name: 'Cápsula de Café',
        synonyms: 'Cápsula, Café em Cápsula',

        brands: 'Dolce Gusto, Nespresso',
      },
      { name: 'Filtro de Café', synonyms: 'Filtro de Papel, Filtro, Coador', isCounted: true },
      'Cappuccino, Porta Filtro',
    ],
    variants: `Solúvel, Extra Forte, Extraforte, Forte, Descafeinado, Espresso|Expresso, Grão, Intenso,
      Colômbia, Café, Leite`,
    neutralWords: 'Almofada, Vácuo, a Vácuo, Torrado, Moído, Pó',
    brands: `Santa Clara, Maratá, Pacaembu, São Braz, Brasileiro, Petinho, Iguaçu, Bom Jesus, Damasco,
      Kimimo, Fort`,
  },
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Macarrão',
        synonyms: 'Massa',
        subtypes: 'Espaguete, Talharim, Penne, Parafuso, Fettuccine',
        brands: 'Santa Amália, Barilla, Basilar, Galo, Petybon, Divella, De Cecco',
      },
      {
        name: 'Macarrão Instantâneo',
        synonyms: 'Miojo, Lámen, Macarrão Lámen, Massa Instantânea',
        brands: 'Nissin, Cup Noodles',
      },
      { name: 'Massa de Pastel', aisle: 'dairy' },
      { name: 'Massa de Lasanha', synonyms: 'Macarrão Lasanha', parents: 'Macarrão' },
      'Massa de Pizza, Massa Folhada, Nhoque, Capeletti, Ravióli',
    ],
    variants: `Espaguete, Parafuso|Fusilli, Penne|Pena, Ovos, Sêmola, Semolado/a, Ninho, Padre Nosso,
      Ave Maria, Talharim, Fettuccine, Linguine, Gravata|Farfalle, Argolinha, Conchinha, Grano Duro,
      Instantâneo/a, Caipira, ${SAVORY_FLAVORS}`,
    brands: `Renata, Adria, Dona Benta, Vitarella, Isabela, Todeschini, Orquídea, Flor de Lis, Fortaleza,
      Brandini, Urbano, Vilma, Piraquê, Parati, Mezzani, Aricanduva, Massa Leve, Romanha`,
  },
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Farinha',
        subtypes:
          'Farinha de Mandioca, Farinha de Milho, Farinha de Rosca, Farinha de Aveia, Farinha de Arroz',
      },
      {
        name: 'Farinha de Trigo',
        synonyms: 'Trigo',
        parents: 'Farinha',
        brands: 'Dona Benta, Anaconda, Finna, Rosa Branca, Renata',
      },
      { name: 'Flocão', synonyms: 'Flocão de Milho, Flocos de Milho, Cuscuz', brands: 'Vitamilho' },
      { name: 'Amido de Milho', synonyms: 'Amido, Maisena', brands: 'Maizena' },
      { name: 'Tapioca', synonyms: 'Goma de Tapioca, Goma de Mandioca, Massa de Tapioca' },
      { name: 'Trigo para Quibe', synonyms: 'Trigo para Kibe' },
      'Farofa, Fubá, Polvilho, Canjica, Canjiquinha, Sagu, Polenta, Couscous, Farinha Láctea',
    ],
    variants: `Mandioca, Milho, Trigo, Mimoso, Pronto/a, Torrado/a, Cru, Crua, Flocada, Azedo, Fermento,
      Bacon, Costela, Apimentado/a, Temperado/a, Amarelo/a, Branco/a, Italiano/a, Cristal, Biju`,
    brands: `${GRAIN_BRANDS}, Sol, Santa Clara, Dona Clara, São Braz, Orquídea, Nordestino, Maratá, Coringa,
      Deusa, Da Terrinha, Qualimax, Quero, Apti, Angélica, Paganini, Quaker, Primor, Boa Sorte,
      Santo Antônio`,
  },
  {
    aisle: 'pantry',
    types: [{ name: 'Pipoca', synonyms: 'Milho de Pipoca' }],
    variants: 'Micro-ondas, Manteiga, Bacon, Natural, Cinema, Caramelo, Premium',
    brands: GRAIN_BRANDS,
  },
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Óleo',
        subtypes: 'Óleo de Girassol, Óleo de Milho, Óleo de Canola, Óleo de Algodão, Óleo Composto',
        synonyms: 'Óleo de Cozinha',
      },
      {
        name: 'Óleo de Soja',
        parents: 'Óleo',
        brands: 'Soya, Liza, Vila Velha, Concórdia, Cocamar, Coamo, Suavit, Vitaliv',
      },
      {
        name: 'Azeite',
        synonyms: 'Azeite de Oliva',
        brands: 'Gallo, Andorinha, Borges, Cocinero, Carbonell, Filippo Berio',
      },
      'Óleo de Coco, Azeite de Dendê, Banha',
    ],
    variants: 'Soja, Girassol, Canola, Milho, Extra Virgem, Virgem, Espanhol, Português, Chileno',
    neutralWords: 'Oliva',
    brands: 'Sinhá, Salada, Mazola, Purilev, Copra, Báltico, La Violetera',
  },
  {
    aisle: 'pantry',
    types: [
      { name: 'Achocolatado', brands: 'Nescau, Toddy, Ovomaltine' },
      { name: 'Aveia', brands: 'Quaker' },
      { name: 'Cereal', brands: 'Sucrilhos, Snow Flakes, Neston' },
      { name: 'Mingau', synonyms: 'Cereal Infantil', brands: 'Mucilon, Cremogema' },
      'Chocolate em Pó, Cacau, Granola, Linhaça, Chia, Quinoa, Gergelim, Semente, Mel, Melado, Whey',
    ],
    variants: 'Flocos Finos, Flocos, Regular, Farelo, Chocolate, Banana, Abóbora, Girassol',
    neutralWords: 'Pó, Matinal',
    brands: `Nestlé, Jasmine, Nutry, Kellogg's, Tia Sônia, Mãe Terra, Vitao, Naturale, Alcafoods, Apti,
      Italac, Dr. Oetker|Oetker, ${GRAIN_BRANDS}`,
  },
  {
    aisle: 'pantry',
    types: [
      { name: 'Gelatina', synonyms: 'Pó para Gelatina' },
      { name: 'Mistura para Bolo', synonyms: 'Massa para Bolo' },
      { name: 'Leite de Coco', brands: 'Sococo, Ducoco' },
      { name: 'Coco Ralado', subtypes: 'Coco em Flocos', brands: 'Sococo, Ducoco, Menina' },
      'Fermento, Mistura, Pudim, Essência, Aroma, Corante, Granulado, Confeito, Cobertura, Maria Mole',
    ],
    variants: `${FLAVORS}, Biológico, Químico, Incolor, sem Sabor, Úmido, Adoçado, Cenoura, Fubá, Milho,
      Brownie`,
    neutralWords: 'Pó',
    brands: `Dr. Oetker|Oetker, Royal, Fleischmann, Dona Benta, Apti, Qualimax, Sol, Italac, Orquídea,
      Renata, Bom Coco, Fredão, Mavalério`,
  },
  {
    aisle: 'pantry',
    types: [
      { name: 'Creme de Avelã', brands: 'Nutella' },
      { name: 'Pasta de Amendoim', brands: 'Amendocrem' },
      { name: 'Uva Passa', synonyms: 'Passas' },
      `Geleia, Goiabada, Doce de Leite, Doce, Fruta em Calda, Pêssego em Calda, Abacaxi em Calda,
        Figo em Calda, Ameixa em Calda, Ameixa Seca`,
    ],
    variants: `${FLAVORS}, Calda, Mocotó, Damasco, Cascão, Escuro/a, sem Caroço, sem Semente`,
    brands: 'Queensberry, Predilecta, Olé, Ritter, Schramm, Viçosa, Itambé, Tirol, Kukamar',
  },
];
