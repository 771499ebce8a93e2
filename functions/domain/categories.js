export const GROCERIES_CATEGORY_ID = 'groceries';

/** The "Other" category of each kind. It cannot be deleted and receives the entries of deleted ones. */
export const FALLBACK_CATEGORY_IDS = { expense: 'other-expense', income: 'other-income' };

// Columns: id, kind, icon, color, Portuguese name, English name.
const DEFAULT_CATEGORIES = [
  [GROCERIES_CATEGORY_ID, 'expense', 'cart', '#667eea', 'Mercado', 'Groceries'],
  ['dining', 'expense', 'restaurant', '#f5af19', 'Comer fora', 'Eating out'],
  ['transport', 'expense', 'bus', '#12c2e9', 'Transporte', 'Transport'],
  ['housing', 'expense', 'home', '#764ba2', 'Moradia', 'Housing'],
  ['utilities', 'expense', 'flash', '#fee140', 'Contas da casa', 'Utilities'],
  ['health', 'expense', 'medkit', '#ff6b6b', 'Saúde', 'Health'],
  ['education', 'expense', 'school', '#9921e8', 'Educação', 'Education'],
  ['leisure', 'expense', 'film', '#f093fb', 'Lazer', 'Leisure'],
  ['clothing', 'expense', 'shirt', '#fa709a', 'Roupas', 'Clothing'],
  ['subscriptions', 'expense', 'tv', '#4ecdc4', 'Assinaturas', 'Subscriptions'],
  ['pets', 'expense', 'paw', '#96ceb4', 'Pets', 'Pets'],
  ['taxes', 'expense', 'document-text', '#f12711', 'Impostos e taxas', 'Taxes and fees'],
  [FALLBACK_CATEGORY_IDS.expense, 'expense', 'ellipsis-horizontal', '#a29bfe', 'Outros', 'Other'],
  ['salary', 'income', 'briefcase', '#43e97b', 'Salário', 'Salary'],
  ['side-income', 'income', 'construct', '#30cfd0', 'Renda extra', 'Side income'],
  ['benefits', 'income', 'card', '#4facfe', 'Benefícios', 'Benefits'],
  ['investment-income', 'income', 'trending-up', '#c471ed', 'Rendimentos', 'Investment income'],
  [FALLBACK_CATEGORY_IDS.income, 'income', 'ellipsis-horizontal', '#74b9ff', 'Outros', 'Other'],
];

/** Returns the categories of a new account, named in `language` (`pt-BR` or `en`). */
export function listDefaultCategories(language) {
  return DEFAULT_CATEGORIES.map(([id, kind, icon, color, portugueseName, englishName]) => ({
    id,
    kind,
    icon,
    color,
    name: language === 'en' ? englishName : portugueseName,
  }));
}
