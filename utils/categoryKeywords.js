import { foldText } from '@sobrou/domain/text';

// Folded words and phrases, by the id of a default category. A hyphen joins the two words of a phrase.
const KEYWORDS_BY_CATEGORY_ID = {
  groceries: `mercado supermercado mercadinho mercearia feira acougue hortifruti sacolao quitanda padaria pao
    atacadao atacado assai carrefour`,
  dining: `restaurante almoco janta jantar lanche lanchonete pizza pizzaria hamburguer marmita acai sorvete
    cafeteria bar delivery ifood`,
  transport: `gasolina etanol diesel combustivel posto uber taxi onibus metro trem passagem estacionamento
    pedagio oficina mecanico pneu carro moto`,
  housing: `aluguel condominio diarista faxina faxineira reforma pedreiro encanador eletricista moveis sofa
    geladeira fogao`,
  utilities: 'luz energia agua gas internet telefone recarga',
  health: `saude farmacia drogaria remedio remedios medico medica dentista consulta exame exames terapia
    academia`,
  education: 'escola escolar colegio faculdade curso creche livro livros',
  leisure: 'cinema teatro passeio show ingresso ingressos viagem hotel pousada',
  clothing: 'roupa roupas sapato tenis camisa camiseta calca vestido',
  subscriptions: 'assinatura streaming netflix spotify globoplay',
  pets: 'racao veterinario veterinaria pet petshop',
  taxes: 'iptu ipva imposto inss darf licenciamento multa tarifa anuidade',
  'other-expense': 'mercado-livre mercado-pago',
  salary: 'salario adiantamento decimo-terceiro ferias plr',
  'side-income': 'freela bico venda comissao',
  benefits: 'vale aposentadoria pensao auxilio bolsa-familia fgts',
  'investment-income': 'rendimento rendimentos dividendos juros',
  'other-income': 'reembolso estorno restituicao presente',
};

const CATEGORY_IDS_BY_KEYWORD = new Map(
  Object.entries(KEYWORDS_BY_CATEGORY_ID).flatMap(([categoryId, keywords]) =>
    keywords.split(/\s+/).map((keyword) => [keyword, categoryId]),
  ),
);

/** Returns the id of the one of `categories` that the earliest keyword in `note` indicates, or undefined. */
export function findCategoryIdByKeyword(note, categories) {
  return foldText(note)
    .split(/[^a-z]+/)
    .flatMap((word, index, words) => [`${word}-${words[index + 1]}`, word])
    .map((keyword) => CATEGORY_IDS_BY_KEYWORD.get(keyword))
    .find((categoryId) => categories.some(({ id }) => id === categoryId));
}
