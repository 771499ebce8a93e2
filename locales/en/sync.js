export default {
  offline: 'Offline. Everything is saved on this device.',
  offlineShort: 'Offline',
  downloading: 'Downloading your data',
  downloadedRows: {
    zero: 'Just a moment',
    one: '%{count} record downloaded',
    other: '%{count} records downloaded',
  },
  downloadInterrupted: 'Your data has not downloaded yet',
  refused: {
    one: '%{count} change was refused by the server.',
    other: '%{count} changes were refused by the server.',
  },
  planExpired: 'Your plan has ended. To keep what you added to your lists, subscribe and retry.',
  discardTitle: 'Discard what was refused?',
  discardMessage: 'This device goes back to what is saved in your account.',
  status: {
    synced: 'All synced',
    pending: {
      one: '%{count} change to send',
      other: '%{count} changes to send',
    },
    unreachable: 'Not syncing',
  },
};
