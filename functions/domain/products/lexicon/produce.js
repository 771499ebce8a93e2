export const PRODUCE_FAMILIES = [
  {
    aisle: 'produce',
    isWeighed: true,
    types: [
      `Banana, Maçã, Laranja, Limão, Mamão, Manga, Melancia, Melão, Abacaxi, Abacate, Uva, Pera, Pêssego,
        Morango, Goiaba, Maracujá, Kiwi, Ameixa, Caqui, Caju, Coco, Figo, Pitaya, Pinha, Acerola, Nectarina,
        Carambola, Jabuticaba, Graviola, Mirtilo, Romã, Cereja`,
      { name: 'Tangerina', synonyms: 'Mexerica, Bergamota', subtypes: 'Ponkan|Poncã' },
    ],
    variants: `Prata, Nanica|Caturra, Pacovan, Terra, Comprida, Fuji, Gala, Argentino/a, Pera, Lima, Bahia,
      Tahiti|Taiti, Siciliano, Formosa, Papaia|Papaya|Havaí, Palmer, Tommy, Espada, Pérola, Itália, Niágara,
      Rubi, Thompson, Crimson, Vitória, Williams, Ponkan|Poncã, Murcott, Azedo, sem Semente, Importado/a,
      Vermelho/a, Amarelo/a, Espanhol, Português, Rosado/a, Maçã`,
    neutralWords: 'Nacional, Graúdo/a, Maduro/a',
  },
  {
    aisle: 'produce',
    isWeighed: true,
    types: [
      { name: 'Tomate', subtypes: 'Tomatinho' },
      { name: 'Batata', typeByUnit: { g: 'Batata Chips' } },
      `Batata Doce, Cebola, Alho, Cenoura, Beterraba, Abobrinha, Berinjela, Chuchu, Pepino, Pimentão,
        Pimenta, Repolho, Quiabo, Jiló, Vagem, Inhame, Cará, Gengibre, Maxixe, Rabanete, Nabo`,
      { name: 'Abóbora', synonyms: 'Jerimum', subtypes: 'Moranga, Cabotiá' },
      { name: 'Mandioca', synonyms: 'Aipim, Macaxeira' },
      { name: 'Mandioquinha', synonyms: 'Batata Baroa, Batata Salsa' },
    ],
    variants: `Italiano/a, Salada, Saladete, Cereja, Sweet Grape|Grape, Longa Vida, Carmem, Rasteiro,
      Asterix, Roxo/a, Vermelho/a, Amarelo/a, Verde, Japonês, Caipira, Cabotiá, Dedo de Moça, Biquinho,
      Descascado/a`,
    neutralWords: 'Nacional, Graúdo/a, Maduro/a',
    descriptors: 'Inglesa, Lavado/a, Monalisa, Liso/a, Escovado/a, Branco/a',
    brands: 'Trebeschi',
  },
  {
    aisle: 'produce',
    types: [
      `Alface, Couve, Couve-Flor, Brócolis, Rúcula, Agrião, Espinafre, Acelga, Coentro, Cebolinha,
        Cheiro-Verde, Hortelã, Manjericão, Alecrim, Alho-Poró, Chicória, Escarola, Almeirão, Salsão, Broto`,
      { name: 'Salsa', synonyms: 'Salsinha' },
    ],
    variants:
      'Crespo/a, Americano/a, Liso/a, Roxo/a, Hidropônico/a, Orgânico/a, Manteiga, Ninja, Híbrido/a, Japonês',
  },
];
