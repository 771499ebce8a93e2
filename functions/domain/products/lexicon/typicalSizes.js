/** The estimated grams of one piece, by type id, for goods that people count and stores weigh. */
export const PIECE_GRAMS = {
  abacate: 500,
  abobrinha: 300,
  alho: 50,
  banana: 120,
  batata: 150,
  'batata doce': 250,
  berinjela: 300,
  beterraba: 180,
  cebola: 150,
  cenoura: 130,
  chuchu: 300,
  goiaba: 170,
  kiwi: 90,
  laranja: 180,
  limao: 80,
  maca: 140,
  mamao: 800,
  manga: 400,
  maracuja: 180,
  melancia: 7000,
  melao: 1700,
  'pao frances': 50,
  pepino: 250,
  pera: 170,
  pessego: 120,
  pimentao: 180,
  tangerina: 150,
  tomate: 130,
};

/** The millilitres or grams of nearly every pack, by type id. A description without a size is assumed to have it. */
export const STANDARD_PACK_AMOUNTS = {
  'creme de leite': 200,
  detergente: 500,
  feijao: 1000,
  leite: 1000,
  'leite condensado': 395,
  'oleo de soja': 900,
};

/** The usual number of packs in a case (`fardo`), by type id. */
export const CASE_PACK_COUNTS = { 'agua mineral': 12, cerveja: 12, leite: 12, refrigerante: 6 };
