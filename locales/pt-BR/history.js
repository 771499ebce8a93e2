export default {
  title: 'Histórico de compras',
  segments: { label: 'Agrupar compras', store: 'Por loja', product: 'Por produto' },
  purchaseCount: { one: '%{count} compra', other: '%{count} compras' },
  purchaseSummary: { one: '%{count} compra, em %{date}', other: '%{count} compras, última em %{date}' },
  search: 'Buscar produtos',
  noMatches: { title: 'Nenhum produto encontrado', message: 'Confira o que digitou ou use menos palavras.' },
  empty: {
    title: 'Nenhuma compra ainda',
    message: 'Escaneie uma nota para ver aqui a loja, os produtos e os preços.',
  },
  store: {
    title: 'Notas da loja',
    total: { one: 'Total de %{count} compra', other: 'Total de %{count} compras' },
    average: 'Média por compra',
  },
  product: {
    title: 'Histórico de preços',
    last: 'Último preço',
    lowest: 'Menor',
    highest: 'Maior',
    chartDescription: 'Gráfico dos últimos preços que você pagou',
  },
};
