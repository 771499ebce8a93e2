export default {
  title: 'Relatórios',
  range: {
    label: 'Período',
    presets: {
      thisMonth: 'Este mês',
      lastMonth: 'Mês passado',
      quarter: '3 meses',
      semester: '6 meses',
      year: '12 meses',
    },
    custom: 'Escolher meses',
    start: 'De',
    end: 'Até',
    span: '%{start} a %{end}',
  },
  empty: {
    title: 'Nenhum lançamento no período',
    message: 'Lance uma receita ou despesa e veja para onde vai o seu dinheiro, ou escolha outros meses.',
    action: 'Novo lançamento',
  },
  categories: { title: 'Despesas por categoria', empty: 'Nenhuma despesa no período.' },
  trend: {
    title: 'Mês a mês',
    description: 'Gráfico de receitas e despesas por mês',
    surplus: 'Sobrou %{amount}',
    deficit: 'Faltou %{amount}',
  },
  stores: {
    title: 'Onde você mais gastou',
    basis: 'Total das notas escaneadas, pela data da compra.',
    empty: 'Escaneie notas deste período para ver em quais lojas você mais gasta.',
  },
  products: {
    title: 'Produtos que mais pesaram',
    basis: 'Valores das notas escaneadas, antes do desconto da nota.',
    empty: 'Escaneie notas deste período para ver o que mais pesa no seu bolso.',
  },
};
