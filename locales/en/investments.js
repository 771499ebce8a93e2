export default {
  title: 'Investments & capital',
  netWorthParts: 'Your balance of %{balance}, plus available capital and investments.',
  capital: {
    title: 'Available capital',
    hint: 'Tap to change',
    explanation:
      'Money at hand that is neither in your balance nor invested. It counts in your net worth only.',
  },
  total: 'Invested',
  valuation: '%{kind} · %{date}',
  empty: {
    title: 'No investments yet',
    message: 'Add savings, bonds, stocks or funds to follow your net worth.',
  },
  add: 'Add investment',
  new: 'New investment',
  edit: 'Edit investment',
  deleted: 'Investment deleted',
  name: 'Name',
  namePlaceholder: 'E.g. Tesouro Selic',
  nameRequired: 'Enter a name for the investment.',
  currentValue: 'Current value',
  kind: 'Kind',
  kinds: {
    savings: 'Savings',
    fixed_income: 'Fixed income',
    stocks: 'Stocks',
    funds: 'Funds',
    other: 'Other',
  },
};
