export default {
  title: 'Price comparison',
  refresh: 'Refresh the comparison',
  coverage: {
    one: '%{pricedCount} of %{count} item priced',
    other: '%{pricedCount} of %{count} items priced',
  },
  estimatedTotal: 'estimated total',
  best: 'Best choice',
  mostComplete: 'Most complete list',
  age: {
    zero: 'today',
    one: '%{count} day ago',
    other: '%{count} days ago',
  },
  sameAge: 'Prices seen %{age}',
  ageRange: 'Prices from %{min} to %{max} days ago',
  saving: {
    one: 'You save %{amount} over %{store}, on %{count} item that both stores have.',
    other: 'You save %{amount} over %{store}, on %{count} items that both stores have.',
  },
  difference: {
    more: {
      one: '%{amount} more than no. 1, on %{count} shared item',
      other: '%{amount} more than no. 1, on %{count} shared items',
    },
    less: {
      one: '%{amount} less than no. 1, on %{count} shared item',
      other: '%{amount} less than no. 1, on %{count} shared items',
    },
  },
  tags: {
    unverified: 'Unverified',
    unknownSize: 'Size unknown',
    pinned: 'Pinned',
    equivalent: 'Equivalent to the pinned one',
    unverifiedCount: {
      one: '%{count} unverified price',
      other: '%{count} unverified prices',
    },
    unknownSizeCount: {
      one: '%{count} item of unknown size',
      other: '%{count} items of unknown size',
    },
  },
  status: {
    refreshing: 'Updating prices…',
    current: 'Compared %{age}',
    offline: 'You are offline. This comparison was made %{age}.',
    failed: '%{reason} This comparison was made %{age}.',
    radius: 'It covers %{radius} km.',
    listChanged: 'Your latest changes to the list are not included yet.',
    minutes: {
      zero: 'just now',
      one: '%{count} minute ago',
      other: '%{count} minutes ago',
    },
    hours: {
      one: '%{count} hour ago',
      other: '%{count} hours ago',
    },
  },
  split: {
    title: 'Split between two stores',
    saving: 'Save %{amount}',
    extraItems: {
      one: '%{count} more item priced',
      other: '%{count} more items priced',
    },
    basis: {
      one: 'The saving is over %{store}, on %{count} item that both options have.',
      other: 'The saving is over %{store}, on %{count} items that both options have.',
    },
  },
  store: {
    missing: 'No price at this store',
    missingInBoth: 'No price at either store',
  },
  line: {
    rawName: 'On the receipt: %{rawName}',
    byMeasure: '%{amount} loose',
    unverified: 'This price came from a shopper’s device and was not checked directly with the tax portal.',
    unknownSize: 'The receipt does not show the size, which may differ from that at other stores.',
    countedAsMeasure:
      'Sold loose, so we priced %{amount}. To adjust it, enter a weight or volume in the list.',
    pin: 'Pin this product',
    unpin: 'Accept other products',
    generalize: 'Accept any “%{label}”',
    exclude: 'Wrong match',
    restore: {
      one: 'Restore %{count} excluded product',
      other: 'Restore %{count} excluded products',
    },
  },
  sparse: {
    noStores: 'No stores nearby yet',
    noPrices: 'No prices for this list yet',
    fewPrices: 'Few prices nearby so far',
    message:
      'Prices come from receipts scanned in the last 60 days. One receipt is enough for a store to appear here.',
    widen: 'Search within %{radius} km',
    scan: 'Scan a receipt',
  },
  unavailable: {
    emptyList: {
      title: 'Nothing to compare',
      message: 'Add items to a list to see where it costs less.',
    },
    longList: {
      title: 'This list is too long',
      message: 'We compare up to %{max} items. Split the list in two.',
    },
    offline: {
      title: 'Comparing needs a connection',
      message: 'It starts as soon as you are back online, and then stays on this device.',
    },
    back: 'Back to the list',
  },
};
