export const settings = {
  groups: { business: 'Business', data: 'Data', device: 'This device', account: 'Account' },
  language: 'Language',
  activePlan: 'Plan active',
  readOnly: 'Read-only',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Kirkit?',
  signOutMessage: 'You will need your password and a connection to sign in again.',
  signOutUnsent_one:
    '{{count}} change has not reached the server. It stays on this device until you sign in here again.',
  signOutUnsent_other:
    '{{count}} changes have not reached the server. They stay on this device until you sign in here again.',
};

export const businessDetails = {
  title: 'Business details',
  nameHint: 'Shown on labels, receipts and the tracking page',
  phone: 'Phone',
  address: 'Plant address',
  rules: 'How you work',
  language: 'Language for customers',
  languageHint: 'Used in SMS, receipts and the tracking page',
  discountLimit: 'Staff discount limit',
  discountLimitHint: 'The most that call centre and field staff can take off an order',
  timeZone: 'Time zone',
  timeZones: {
    turkey: 'Türkiye',
    northernCyprus: 'Northern Cyprus',
    azerbaijan: 'Azerbaijan',
    centralEurope: 'Central Europe',
    unitedKingdom: 'United Kingdom',
  },
};

export const priceList = {
  title: 'Price list',
  add: 'Add item type',
  addTitle: 'New item type',
  editTitle: 'Edit item type',
  kind: 'Name',
  kindExamples: { carpet: 'For example, Silk', upholstery: 'For example, Corner sofa' },
  pricing: 'Charged',
  unitPrice: 'Price',
  changeHint: 'A new price applies to items added from now on. Existing orders keep theirs.',
  retire: 'Remove from list',
  retireTitle: 'Remove {{kind}} from the list?',
  retireMessage: 'It will no longer be offered in new orders. Existing orders keep it.',
  emptyTitle: 'No prices yet',
  emptyMessage: 'Add what you clean and its price. Staff can then add it to an order with one tap.',
  emptyMessageForStaff: 'Prices appear here once your administrator has added them.',
};
