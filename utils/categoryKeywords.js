import { foldText } from '@sobrou/domain/text';

// Folded words, by the id of a default category.
const KEYWORDS_BY_CATEGORY_ID = {
  groceries: 'mercado supermercado feira acougue hortifruti sacolao',
  dining: 'restaurante almoco jantar lanche lanchonete pizza ifood',
  transport: 'gasolina etanol combustivel uber taxi onibus metro estacionamento pedagio',
  housing: 'aluguel condominio',
  utilities: 'luz energia agua gas internet telefone',
  health: 'saude farmacia remedio medico dentista',
  education: 'escola escolar faculdade curso creche',
  leisure: 'cinema teatro passeio',
  clothing: 'roupa roupas sapato',
  subscriptions: 'assinatura streaming netflix spotify',
  pets: 'racao veterinario petshop',
  taxes: 'iptu ipva imposto',
  salary: 'salario',
  'side-income': 'freela bico',
  benefits: 'vale',
  'investment-income': 'rendimento rendimentos dividendos',
};

/** Returns the id of the one of `categories` that the earliest keyword in `note` indicates, or undefined. */
export function findCategoryIdByKeyword(note, categories) {
  const findCategory = (word) =>
    categories.find(({ id }) => KEYWORDS_BY_CATEGORY_ID[id]?.split(' ').includes(word));
  return foldText(note)
    .split(/[^a-z]+/)
    .map(findCategory)
    .find(Boolean)?.id;
}
