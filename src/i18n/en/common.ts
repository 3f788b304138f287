export const common = {
  add: 'Add',
  all: 'All',
  allowInBrowser: "Allow it from the icon beside the browser's address bar, then reload the page.",
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  choose: 'Choose',
  clearField: 'Clear {{label}}',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  decrease: 'Decrease {{label}}',
  delete: 'Delete',
  discard: 'Discard',
  discardMessage: 'What you typed has not been saved.',
  discardTitle: 'Discard your changes?',
  done: 'Done',
  edit: 'Edit',
  hideText: 'Hide what I typed',
  increase: 'Increase {{label}}',
  keepEditing: 'Keep editing',
  loadFailed: 'This could not be loaded',
  loading: 'Loading',
  more: 'More',
  nextMonth: 'Next month',
  noResults: 'No results',
  note: 'Note',
  openSettings: 'Open settings',
  optional: 'Optional',
  other: 'Other',
  pendingSync: 'Waiting to sync',
  previousMonth: 'Previous month',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  saved: 'Saved',
  share: 'Share',
  showText: 'Show what I typed',
  stage: 'Stage',
  today: 'Today',
  tomorrow: 'Tomorrow',
  trialDaysLeft_one: 'Trial: {{count}} day left',
  trialDaysLeft_other: 'Trial: {{count}} days left',
  yesterday: 'Yesterday',
  draftRestored: 'Your unsaved draft is back.',
};

export const validation = {
  amount: 'Enter an amount such as 250 or 1,250.50',
  amountTooLarge: 'This amount is too large',
  email: 'Enter an e-mail address such as name@example.com',
  integerRange: 'Enter a whole number from {{min}} to {{max}}',
  passwordTooLong:
    'This password is too long. Use at most {{max}} characters; ç, ğ, ı, ö, ş and ü count as two.',
  passwordTooShort: 'Use at least {{min}} characters',
  phone: 'Enter the whole number with its area code, such as 0532 123 45 67',
  positiveAmount: 'Enter an amount above 0',
  required: 'Fill in this field',
  tooLong: 'Use at most {{max}} characters',
};

export const stages = {
  pickup: 'Pickup',
  washing: 'In washing',
  distribution: 'Distribution',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const roles = {
  admin: 'Administrator',
  callcenter: 'Call centre',
  field: 'Field staff',
  plant: 'Plant staff',
  accounting: 'Accounting',
};

export const modules = { carpet: 'Carpet', upholstery: 'Upholstery' };

export const paymentMethods = { cash: 'Cash', card: 'Card', transfer: 'Transfer' };

export const pricing = { perM2: 'Per m²', perPiece: 'Per piece' };

export const unitPrices = { perM2: '{{price}} / m²', perPiece: '{{price}} / piece' };

export const tabs = {
  orders: 'Orders',
  customers: 'Customers',
  routes: 'Routes',
  accounts: 'Accounts',
  settings: 'Settings',
};
