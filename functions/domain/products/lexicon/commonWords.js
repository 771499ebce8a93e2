/** Department codes and other words that can precede the product word: `HF UVA`, `KIT SHAMPOO`. */
export const LEADING_WORDS = new Set(
  'cj cx de fc ft hf kg kit leg mini pack pacote pct pf qa rf un'.split(' '),
);

/** Words that precede the product word when `de` follows: `caixa de leite`. */
export const CONTAINER_WORDS = new Set(
  `bandeja cabeca cacho caixa caixinha cartela dente fardo fatia frasco galao garrafa lata latinha maco pacote pe peca
  pedaco penca pente pes pote ramo rolo sache saco tubo vidro`.split(/\s+/),
);

/** Qualifiers that stores often leave out of a description. */
export const DESCRIPTORS = `Tradicional|Original|Clássico/a|Classic, Lata|Latinha|Sleek, Sachê, Refil, Vidro,
  Líquido/a, Resfriado/a, Cremoso/a`;

/** Descriptors that a product is not assumed to have, unless its size agrees too. */
export const PACKAGING_STEMS = ['lata', 'sache', 'refil', 'vidro', 'liquido', 'long', 'neck'];

/** Variants that stores do not leave out, so a description without one names the regular product. */
export const DEFINING_STEMS =
  `baby, descafeinado, desnatado, diet, gas, infantil, integral, kid, light, organico,
  parboilizado, sem gluten, sem lactose, sem sal, semidesnatado, zero, 0%, 0,0%, 0,0`.split(/,\s+/);

/** Cuts that a label must name: they are cheap enough to win every comparison of `frango` or `carne`. */
export const OFFAL_STEMS_BY_TYPE = {
  frango: ['coracao', 'figado', 'moela', 'pe'],
  'carne bovina': ['figado'],
};

/** Uses that a label must name: broken rice for dogs is the cheapest `arroz` of a store. */
export const SPECIAL_USES = [
  {
    name: 'pets',
    stemPattern: /^(?:cao$|gato$|antipulg)/,
    types: ['arroz', 'condicionador', 'sabao', 'sabonete', 'shampoo', 'talco'],
  },
  {
    name: 'machinery',
    stemPattern: /^(?:automo|lubrif)/,
    types: ['cera', 'detergente', 'esponja', 'oleo', 'shampoo'],
  },
];

/** Words that never decide a match. */
export const NEUTRAL_WORDS = `de, da, do, das, dos, com, sem, para, em, e, ao, na, no, por, ou, a Granel,
  kg, un, ml, Pacote, Pote, Caixa, Bandeja, Garrafa, Frasco, Unidade, Granel, Pedaço, Peça, Embalagem,
  Fardo, Envelope, Cartela, Maço, Rolo, Bisnaga, Pouch, Bag, Pack, Display, Tubo, Squeeze, PET, TP, UHT,
  PVC, Promoção, Oferta, Grátis, Desconto, Econômico/a, Nacional, Comum, Avulso/a, Fracionado/a,
  Selecionado/a, Sabor, Tipo, Quilo, Litro, Caixinha, Metade`;

export const COMMON_VARIANTS = `Integral, Natural, Branco/a, Preto/a, Vermelho/a, Verde, Amarelo/a, Azul,
  Rosa, Roxo/a, Dourado/a, Grande, Médio/a, Pequeno/a, Mini, Extra, Especial, Premium, Light, Diet,
  Zero|Zero Açúcar|sem Açúcar, sem Lactose|Zero Lactose|Lacfree, sem Glúten, sem Sal, com Sal, Congelado/a,
  Fatiado/a|Fatia, Orgânico/a, Importado/a, Temperado/a, Ralado/a, Moído/a, Fino/a, Grosso/a, Fresco/a,
  Seco/a, Doce, Suave, Sortido/a, Recheado/a, Concentrado/a, Infantil, Instantâneo/a, Caseiro/a, Italiano/a,
  Inteiro/a, Plástico/a, Neutro/a, Puro/a, Misto/a, Duplo/a, Pó, Gourmet, Super, Ultra, Max, Plus, Mix, Fit,
  Baby, Kids, Kit, Leve, Pague, Mais, Família, Santa, Santo, São, Dona`;

export const COMMON_BRANDS = `Nestlé, Carrefour, Qualitá, Taeq, Atacadão, Great Value, Bompreço, Festval,
  Big Bom, Select`;

export const FLAVORS = `Morango, Chocolate, Limão, Laranja, Uva, Coco, Baunilha, Maracujá, Abacaxi, Pêssego,
  Banana, Maçã, Manga, Goiaba, Caju, Ameixa, Framboesa, Cereja, Amora, Açaí, Tangerina, Frutas Vermelhas,
  Frutas, Mel`;

export const SAVORY_FLAVORS = `Queijo, Frango, Carne, Galinha, Bacon, Calabresa, Cebola, Churrasco,
  Presunto, Requeijão, Cheddar, Parmesão, Pimenta, Picante, Legumes, Costela, Alho, Salsa, Tomate,
  Ervas Finas, Ervas`;

export const SCENTS = `Lavanda, Limão, Floral, Eucalipto, Coco, Citrus, Jasmim, Erva-Doce, Alecrim, Marine,
  Flores, Flor, Fresh, Talco, Algodão, Cerejeira, Primavera, Frescor, Perfumado/a, Perfume,
  Antibacteriano/a`;

/** Words of no particular family. They restore accents and keep a complete word from being expanded. */
export const OTHER_WORDS = `Açaí, Ação, Ácido/a, Aço, Acrílico/a, Adesivo/a, Alcoólico/a, Alemã, Alemão,
  Almoço, Amazônia, Amêndoa, Anéis, Anões, Anti, Antiaderente, Antônio, Árabe, Armazém, Aromático/a,
  Artesanal, Árvore, Atração, Automático/a, Balão, Barba, Barrilha, Básico/a, Bastão, Bebê, Biodegradável,
  Boa, Bola, Bom, Botânico/a, Botão, Brasil, Brilha, Cabeça, Caçarola, Calça, Cálcio, Caldeirão, Câmera,
  Campeão, Campo, Capitão, Cartão, Casa, Cáustico/a, Cerâmica, Chão, Chapéu, Chinês, Choco, Cítrico/a,
  Colágeno, Coleção, Colônia, Color, Conjunto, Cordão, Cortina, Cozinha, Decoração, Decorado/a, Defumado/a,
  Delícia, Descartável, Diário/a, Diversos, Domicílio, Eco, Edição, Elástico, Elétrico/a, Emília, Emoção,
  Enrolado/a, Estação, Exótico/a, Extensão, Fácil, Fazenda, Flexível, Floresta, Fogão, Força, Fórmula,
  Francês, Galão, Garden, Gaúcho/a, Glúten, Goiás, Grana, Grão, Grátis, Guarda, Hermético/a, Higiênico/a,
  Holandês, Hortênsia, Impermeável, Índia, Inglês, Inox, Inspira, Inspiração, Irmãos, Japonês, João, José,
  Júnior, Lácteo/a, Lâmina, Lápis, Látex, Lavável, Lilás, Limpo, Lírio, Mãe, Magic, Mágico/a, Mão, Máquina,
  Maranhão, Master, Máximo/a, Mesa, Metal, Metálico/a, Mônica, Natura, Nordeste, Nutri, Ofélia, Ômega,
  Orquídea, Ouro, Pães, País, Paixão, Pão, Paraná, Páscoa, Pé, Pérola, Pétalas, Petrópolis, Porção, Porta,
  Português, Power, Prático/a, Precisão, Proteção, Protein, Proteína, Pure, Purê, Quadrado/a, Rápido/a,
  Recarregável, Redondo/a, Refeição, Região, Régua, Remo, Retangular, Retrô, Rústico/a, Saúde, Sedução,
  Seleção, Sensação, Sensível, Serra, Sertão, Serviço, Short, Sifão, Silicone, Silvestre, Sintético/a,
  Sírio, Sódio, Solução, Sônia, Suíço/a, Tábua, Taça, Tênis, Tentação, Térmico/a, Termômetro, Terra,
  Típico/a, Tomé, Tradição, Três, Único/a, Útil, Vale, Verão, Vida, Vita, Vitamina, Vitória, Vovó, White,
  Xícara`;
