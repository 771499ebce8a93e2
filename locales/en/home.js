export default {
  greeting: 'Hi, %{name}!',
  balance: 'Current balance',
  hideAmounts: 'Hide amounts',
  income: 'In this month',
  expenses: 'Out this month',
  scansLeft: { one: 'Scan left', other: 'Scans left' },
  scanReceipt: 'Scan receipt',
  projected: 'Projected balance',
  projectedOn: 'On %{date}',
  netWorth: 'Net worth',
  netWorthParts: 'Balance, investments and capital',
  emptyMessage: 'Record income or an expense, or scan a receipt, to see what is left over.',
  recent: {
    title: 'Latest entries',
    action: 'See all entries',
  },
  upcoming: {
    title: 'Upcoming entries',
    action: 'See the whole month',
  },
  spending: {
    title: 'Spending in %{month}',
    action: 'See reports',
    empty: 'This month’s expenses will appear here, by category.',
  },
  offer: {
    title: 'Start with the right balance',
    message: 'Say how much you already had, so the balance matches your bank’s.',
    accept: 'Set opening balance',
    dismiss: 'Not now',
  },
};
