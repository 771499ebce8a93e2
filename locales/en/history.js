export default {
  title: 'Purchase history',
  segments: { label: 'Group purchases', store: 'By store', product: 'By product' },
  purchaseCount: { one: '%{count} purchase', other: '%{count} purchases' },
  purchaseSummary: { one: '%{count} purchase, on %{date}', other: '%{count} purchases, last on %{date}' },
  search: 'Search products',
  noMatches: { title: 'No products found', message: 'Check the spelling or try fewer words.' },
  empty: {
    title: 'No purchases yet',
    message: 'Scan a receipt, and its store, products and prices will appear here.',
  },
  store: {
    title: 'Store receipts',
    total: { one: 'Total of %{count} purchase', other: 'Total of %{count} purchases' },
    average: 'Average purchase',
  },
  product: {
    title: 'Price history',
    last: 'Last price',
    lowest: 'Lowest',
    highest: 'Highest',
    chartDescription: 'Chart of the prices you paid most recently',
  },
};
