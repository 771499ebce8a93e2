export default {
  title: 'Categorias',
  category: 'Categoria',
  showAll: 'Ver todas',
  new: 'Nova categoria',
  edit: 'Editar categoria',
  name: 'Nome',
  nameRequired: 'Dê um nome à categoria.',
  nameTaken: 'Já existe uma categoria com esse nome.',
  editNamed: 'Editar %{name}',
  deleteNamed: 'Excluir %{name}',
  entryCount: {
    zero: 'Nenhum lançamento',
    one: '%{count} lançamento',
    other: '%{count} lançamentos',
  },
  upcomingCount: { one: '%{count} previsto', other: '%{count} previstos' },
  deletion: {
    title: 'Excluir “%{name}”?',
    message: {
      zero: 'Ela não tem lançamentos.',
      one: 'O lançamento dela vai para “%{fallback}”.',
      other: 'Os %{count} lançamentos dela vão para “%{fallback}”.',
    },
  },
  chart: {
    label: 'Gráfico de despesas por categoria',
    total: 'Total',
  },
};
