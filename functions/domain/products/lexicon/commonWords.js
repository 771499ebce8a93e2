/** Department codes and packaging that can precede the product word: `HF UVA`, `caixa de leite`. */
export const LEADING_WORDS = new Set(
  `bandeja bandejas bdj cabeca cabecas cacho cachos caixa caixas caixinha caixinhas cartela cartelas cj cx da de do
  fardo fardos fatia fatias fc frasco frascos ft galao garrafa garrafas hf kg kit lata latas latinha latinhas leg maco macos mini pack
  pacote pacotes pct pe peca pedaco penca pes pf pote potes qa rf rolo rolos sache saches saco sacos un vidro vidros`.split(
    /\s+/,
  ),
);

/** Qualifiers that stores often leave out of a description. */
export const DESCRIPTORS = `
  Tradicional|Original|Clássico/a|Classic, Lata|Latinha, Sachê, Refil, Vidro, Líquido/a, Resfriado/a, Cremoso/a`;

/** Words that never decide a match. */
export const NEUTRAL_WORDS = `
  de, da, do, das, dos, com, sem, para, em, e, ao, na, no, por, ou, a Granel, kg, un, ml, Pacote, Pote, Caixa, Bandeja,
  Garrafa, Frasco, Unidade, Granel, Pedaço, Peça, Embalagem, Fardo, Envelope, Cartela, Maço, Rolo, Bisnaga, Pouch, Bag,
  Pack, Display, Tubo, Squeeze, PET, TP, UHT, PVC, Promoção, Oferta, Grátis, Desconto, Econômico/a, Nacional, Comum,
  Avulso/a, Fracionado/a, Selecionado/a, Sabor, Tipo, Quilo, Litro`;

export const COMMON_VARIANTS = `
  Integral, Natural, Branco/a, Preto/a, Vermelho/a, Verde, Amarelo/a, Azul, Rosa, Roxo/a, Dourado/a, Grande, Médio/a,
  Pequeno/a, Mini, Extra, Especial, Premium, Light, Diet, Zero|Zero Açúcar|sem Açúcar, sem Lactose|Zero Lactose|Lacfree,
  sem Glúten, sem Sal, com Sal, Congelado/a, Fatiado/a|Fatia, Orgânico/a, Importado/a, Defumado/a, Temperado/a,
  Ralado/a, Moído/a, Fino/a, Grosso/a, Fresco/a, Seco/a, Doce, Suave, Sortido/a, Recheado/a, Concentrado/a, Infantil,
  Instantâneo/a, Caseiro/a, Italiano/a, Inteiro/a, Plástico/a, Neutro/a, Puro/a, Misto/a, Duplo/a, Pó, Gourmet, Super,
  Ultra, Max, Plus, Mix, Fit, Baby, Kids, Kit, Leve, Pague, Mais, Família, Santa, Santo, São, Dona`;

export const COMMON_BRANDS = `Nestlé, Carrefour, Qualitá, Taeq, Atacadão, Great Value, Bompreço, Festval, Big Bom, Select`;

export const FLAVORS = `
  Morango, Chocolate, Limão, Laranja, Uva, Coco, Baunilha, Maracujá, Abacaxi, Pêssego, Banana, Maçã, Manga, Goiaba, Caju,
  Ameixa, Framboesa, Cereja, Amora, Açaí, Tangerina, Frutas Vermelhas, Frutas, Mel`;

export const SAVORY_FLAVORS = `
  Queijo, Frango, Carne, Galinha, Bacon, Calabresa, Cebola, Churrasco, Presunto, Requeijão, Cheddar, Parmesão, Pimenta,
  Picante, Legumes, Costela, Alho, Salsa, Tomate, Ervas Finas, Ervas`;

export const SCENTS = `
  Lavanda, Limão, Floral, Eucalipto, Coco, Citrus, Jasmim, Erva-Doce, Alecrim, Marine, Flores, Flor, Fresh, Talco, Algodão,
  Cerejeira, Primavera, Frescor, Perfumado/a, Perfume, Antibacteriano/a`;

/** Words of no particular family. They restore accents and keep a complete word from being expanded. */
export const OTHER_WORDS = `
  Ação, Ácido/a, Aço, Acrílico/a, Adesivo/a, Alcoólico/a, Alemão, Alemã, Almoço, Amazônia, Anéis, Antiaderente, Armazém,
  Artesanal, Árvore, Automático/a, Balão, Básico/a, Bastão, Bebê, Botão, Boa, Bom, Brasil, Cabeça, Caçarola, Calça, Câmera,
  Campeão, Campo, Cartão, Casa, Cerâmica, Chão, Chapéu, Chinês, Cítrico/a, Coleção, Colônia, Conjunto, Cordão, Cozinha,
  Decoração, Decorado/a, Delícia, Descartável, Diário/a, Diversos, Domicílio, Edição, Elástico, Elétrico/a, Estação,
  Extensão, Fácil, Fazenda, Fogão, Força, Fórmula, Galão, Gaúcho/a, Grátis, Hermético/a, Higiênico/a, Índia, Inox, Irmãos,
  Japonês, João, José, Júnior, Lâmina, Lápis, Látex, Lilás, Mãe, Mágico/a, Mão, Máquina, Máximo/a, Mesa, Metálico/a, Nº,
  Nordeste, Ouro, País, Paixão, Paraná, Páscoa, Pé, Pétalas, Porção, Porta, Português, Prático/a, Precisão, Proteção,
  Proteína, Quadrado/a, Rápido/a, Recarregável, Redondo/a, Refeição, Região, Régua, Retangular, Retrô, Rústico/a, Saúde,
  Seleção, Serra, Serviço, Silicone, Sintético/a, Sódio, Solução, Tábua, Taça, Tênis, Térmico/a, Termômetro, Terra, Tradição,
  Três, Único/a, Útil, Vale, Verão, Vida, Vovó, Xícara`;
