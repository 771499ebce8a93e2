export default {
  greeting: 'Olá, %{name}!',
  balance: 'Saldo atual',
  hideAmounts: 'Ocultar valores',
  income: 'Entrou no mês',
  expenses: 'Saiu no mês',
  scansLeft: { one: 'Leitura restante', other: 'Leituras restantes' },
  scanReceipt: 'Escanear nota',
  projected: 'Saldo previsto',
  projectedOn: 'Em %{date}',
  netWorth: 'Patrimônio',
  netWorthParts: 'Saldo, investimentos e capital',
  emptyMessage: 'Lance uma receita ou despesa, ou escaneie uma nota, para ver quanto sobra.',
  recent: {
    title: 'Últimos lançamentos',
    action: 'Ver extrato',
  },
  upcoming: {
    title: 'Próximos lançamentos',
    action: 'Ver os previstos',
  },
  spending: {
    title: 'Despesas de %{month}',
    action: 'Ver relatórios',
    empty: 'As despesas deste mês vão aparecer aqui, por categoria.',
  },
  offer: {
    title: 'Comece com o saldo certo',
    message: 'Diga quanto você já tinha, para o saldo bater com o do banco.',
    accept: 'Informar saldo inicial',
    dismiss: 'Agora não',
  },
};
