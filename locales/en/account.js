export default {
  continueWithGoogle: 'Continue with Google',
  editName: 'Edit name',
  planBadge: '%{plan} plan',
  language: 'Language',
  sections: {
    finances: 'Finances',
    shopping: 'Shopping',
    account: 'Account',
  },
  routes: {
    Reports: 'Reports',
    Investments: 'Investments & capital',
    Categories: 'Categories',
    PurchaseHistory: 'Purchase history',
    ShoppingMap: 'Shopping map',
    Plans: 'Plans & scans',
    Privacy: 'Privacy',
    DataCredits: 'Data credits',
    DeleteAccount: 'Delete account',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your data leaves this device. What has synced comes back when you sign in again.',
    confirmLoss: 'Sign out anyway',
    editCount: {
      one: '%{count} change has not synced yet and will be lost.',
      other: '%{count} changes have not synced yet and will be lost.',
    },
    receiptCount: {
      one: '%{count} pending receipt will be discarded.',
      other: '%{count} pending receipts will be discarded.',
    },
  },
  deletion: {
    data: {
      title: 'Your data is erased',
      detail: 'Entries, receipts, Dreams, lists and investments.',
    },
    purchases: {
      title: 'You lose your plan and scans',
      detail: 'If you subscribe, cancel in your app store to stop the charges.',
    },
    prices: {
      title: 'Community prices stay',
      detail: 'They are anonymous and keep helping other shoppers.',
    },
    wrongPassword: 'Incorrect password.',
    passwordHint: 'To confirm that it is you.',
    googleHint: 'Google will ask you to confirm your account.',
    done: 'Your account was deleted.',
    submit: 'Delete my account',
    confirmTitle: 'Delete the account?',
    confirmMessage: 'The account %{email} will be erased. This cannot be undone.',
    confirm: 'Delete permanently',
  },
  privacy: {
    shared: {
      title: 'What a scan shares',
      body: 'Confirming a receipt shares the store, the day, and each product’s name, unit and price. Price comparison is built from them. Nobody in the community sees who bought them.',
    },
    notShared: {
      title: 'What is never shared',
      body: 'Your name, e-mail and CPF, the quantities, the total, the time of day and the receipt’s access key.',
    },
    personal: {
      title: 'What stays in your account',
      body: 'Entries, receipts, Dreams, lists and investments are kept on this device and in your account, on Google’s Firebase. Other users have no access. The QR code’s link, which sometimes contains a CPF, is kept with your receipt.',
    },
    portal: {
      title: 'The tax portal',
      body: 'We fetch the receipt from the state’s tax portal. When the portal opens on your device, its page is sent to our server, which reads the purchase and discards the rest.',
    },
    location: {
      title: 'Your location',
      body: 'It is sent only to find nearby stores and is not stored on the server. You can enter a city or postcode instead.',
    },
    deletion: {
      title: 'Erasing your data',
      body: 'In More, tap Delete account to erase all your personal data. The anonymous prices stay with the community.',
    },
  },
  credits: {
    introduction: 'Prices come from receipts scanned by the community. Places come from these open sources.',
    license: '%{license} licence',
    publicData: 'Public data',
    usages: {
      cities: 'Cities',
      addresses: 'Addresses and postcodes',
      map: 'Map',
    },
  },
};
