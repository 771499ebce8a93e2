export default {
  title: 'Categories',
  category: 'Category',
  showAll: 'Show all',
  new: 'New category',
  edit: 'Edit category',
  name: 'Name',
  nameRequired: 'Give the category a name.',
  nameTaken: 'A category with this name already exists.',
  editNamed: 'Edit %{name}',
  deleteNamed: 'Delete %{name}',
  entryCount: {
    zero: 'No entries',
    one: '%{count} entry',
    other: '%{count} entries',
  },
  upcomingCount: { one: '%{count} upcoming', other: '%{count} upcoming' },
  deletion: {
    title: 'Delete “%{name}”?',
    message: {
      zero: 'It has no entries.',
      one: 'Its entry moves to “%{fallback}”.',
      other: 'Its %{count} entries move to “%{fallback}”.',
    },
  },
  chart: {
    label: 'Chart of expenses by category',
    total: 'Total',
  },
};
