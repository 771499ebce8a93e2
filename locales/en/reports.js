export default {
  title: 'Reports',
  range: {
    label: 'Period',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      quarter: '3 months',
      semester: '6 months',
      year: '12 months',
    },
    custom: 'Choose months',
    start: 'From',
    end: 'To',
    span: '%{start} to %{end}',
  },
  empty: {
    title: 'No entries in this period',
    message: 'Record income or an expense to see where your money goes, or choose other months.',
    action: 'Add an entry',
  },
  categories: { title: 'Spending by category', empty: 'No expenses in this period.' },
  trend: {
    title: 'Month by month',
    description: 'Chart of income and expenses by month',
    surplus: '%{amount} left over',
    deficit: '%{amount} short',
  },
  stores: {
    title: 'Top stores',
    basis: 'Totals of scanned receipts, by purchase date.',
    empty: 'Scan receipts from this period to see where you spend the most.',
  },
  products: {
    title: 'Top products',
    basis: 'Amounts on scanned receipts, before the receipt’s discount.',
    empty: 'Scan receipts from this period to see which products cost you the most.',
  },
};
