export const accounts = {
  sections: { revenue: 'Revenue', debts: 'Open accounts', cash: 'Cash' },
  export: 'Export to Excel',
};

export const collection = {
  aboveLimit: '{{amount}} is above your limit of {{percent}}%',
  alreadyTaken: '{{amount}} was already taken',
  awaitsAccounting: 'It waits for accounting. Do not collect it again.',
  change: 'Change',
  discounted: 'Discount recorded',
  discountRest: 'Close the rest as a discount',
  giveDiscount: 'Record the discount',
  nothingStaysDue: '{{amount}} · nothing stays due',
  oldestFirst: 'Oldest order first',
  staysDue: 'Otherwise {{amount}} stays due',
  tendered: 'Cash received',
  tenderedTooLow: 'This is less than the amount',
};

export const cardCharge = {
  approvalCode: 'Approval code',
  approvalCodeHint: 'Printed on the slip as "Onay kodu"',
  approved: 'Record the card payment',
  charge: 'Charge {{amount}}',
  instruction: 'Charge this amount on the POS device, then enter the approval code.',
  interruptedInstruction: 'Kirkit did not get the result. Check the last slip of the POS device.',
  interruptedTitle: 'Was the card charged?',
  needsConnection: 'A card payment needs a connection. Cash and transfers work offline.',
  notCharged: 'Not charged',
  notChargedMessage:
    'No payment will be recorded. If the POS device printed a slip, go back and enter its code.',
  notChargedTitle: 'The card was not charged?',
  refused: 'The card was not charged, and nothing was recorded.',
  title: 'Card payment',
  unconfirmed: 'Card payment of {{amount}} is not confirmed',
};

export const reversal = {
  title: 'Reverse or refund',
  kind: 'What happened?',
  kinds: { reversal: 'Entered by mistake', refund: 'Money given back' },
  hints: {
    reversal: 'Comes off the person who recorded it, and is due on the order again.',
    refund: 'Paid by the office. To keep it from being due again, give a discount afterwards.',
  },
  refundDueHints: {
    reversal: 'The money was never taken, so nothing is paid out.',
    refund: 'Paid by the office.',
  },
  due: '{{amount}} is to be refunded',
  refund: 'Refund',
  reason: 'Reason',
  reasons: { cancelled: 'Order cancelled', openingBalance: 'Previous balance', overpaid: 'Overpayment' },
  saved: { reversal: 'Payment reversed', refund: 'Refund recorded' },
  save: { reversal: 'Reverse payment', refund: 'Record refund' },
};

export const revenue = {
  periods: { day: 'Day', week: 'Week', month: 'Month' },
  period: 'Period',
  previous: 'Previous period',
  next: 'Next period',
  figures: {
    collected: 'Collected',
    billed: 'Billed',
    discounts: 'Discounts',
    expenses: 'Expenses',
    area: 'Cleaned',
  },
  outstanding: 'Outstanding',
  percent: '{{percent}}%',
  changeSoFar: {
    day: '{{percent}} on this time yesterday',
    week: '{{percent}} on this time last week',
    month: '{{percent}} on this time last month',
  },
  change: {
    day: '{{percent}} on the day before',
    week: '{{percent}} on the week before',
    month: '{{percent}} on the month before',
  },
  chart: 'Collections over time',
  byMethod: 'Collected by method',
  byModule: 'Collected by service',
  comparison: 'Against the previous period',
  before: 'Before: {{value}}',
  billedAmount: 'Billed {{amount}}',
  total: 'Total',
  emptyTitle: 'Nothing in this period',
  emptyMessage: 'Go back and choose another period.',
};

export const debts = {
  kinds: { all: 'All', delivered: 'Delivered', inProgress: 'In progress', refundDue: 'Refund due' },
  totals: {
    all: 'Owed in total',
    delivered: 'Owed for delivered orders',
    inProgress: 'Owed for work in progress',
    refundDue: 'To give back to customers',
  },
  collect: 'Collect',
  ageToday: 'Today',
  age_one: '{{count}} day',
  age_other: '{{count}} days',
  sms: 'SMS',
  contact: '{{action}}: {{name}}',
  reminder: 'Hello {{name}}, your balance with {{business}} is {{amount}}. Thank you.',
  emptyTitle: 'Nothing is open here',
  emptyMessage: 'Customers appear here while an amount is open.',
};

export const cash = {
  office: 'Office cash',
  withDrivers: 'Cash with drivers',
  totalWithDrivers: '{{amount}} with the drivers’ cash',
  since: 'Since {{time}}',
  noHandover: 'No handover yet',
  handOver: 'Hand over',
  ledger: 'Ledger',
  opening: 'Brought forward',
  closing: 'Closing balance',
  dates: 'Dates',
  startDate: 'First day',
  endDate: 'Last day',
  presets: { day: 'Today', week: 'This week', month: 'This month' },
  allMethods: 'All methods',
  person: 'Person',
  everyone: 'Everyone',
  emptyTitle: 'No entries',
  emptyMessage: 'Choose other dates, or add the opening cash or an expense.',
  addEntry: 'Add an entry',
  addExpense: 'Add expense',
  category: 'Category',
  recipient: 'Given to',
  noRecipients: 'Invite a driver under Settings first.',
  movementHints: {
    expense: 'Fuel, supplies, rent and the like',
    opening: 'The cash that was in the office when you started',
    advance: 'From the office to a driver',
    deposit: 'From the office to the bank',
    withdrawal: 'From the bank to the office',
  },
  correction: '{{kind}}, reversed',
  reverseEntry: 'Reverse this entry',
  reverseHint: 'The entry stays in the ledger, and an opposite one is added.',
  myCash: 'My cash',
  held: 'Cash you hold',
  owedToYou: 'The office owes you',
  recent: 'Recent',
  ownEmptyTitle: 'No money taken yet',
  ownEmptyMessage: 'The payments that you take and your expenses appear here.',
};

export const handover = {
  title: 'Cash handover',
  counted: 'Counted',
  expected: 'Expected {{amount}}',
  officeOwes: 'The office owes this person {{amount}}. When you pay it, record a cash advance.',
  exact: 'The count matches',
  short: '{{amount}} short',
  over: '{{amount}} over',
  writeOff: 'Write off the difference',
  carriedOver: 'It stays on the account of {{name}}',
  writtenOff: 'The account of {{name}} goes to zero',
  confirm: 'Confirm handover',
  recorded: 'Handover recorded',
};

export const ledgerKinds = {
  collection: 'Collection',
  reversal: 'Reversal',
  refund: 'Refund',
  rejectedPayment: 'Rejected payment',
  expense: 'Expense',
  handover: 'Handover',
  difference: 'Difference written off',
  opening: 'Opening cash',
  advance: 'Cash advance',
  deposit: 'Bank deposit',
  withdrawal: 'Bank withdrawal',
};

export const expenseCategories = {
  fuel: 'Fuel',
  vehicle: 'Vehicle',
  supplies: 'Supplies',
  meals: 'Meals',
  wages: 'Wages',
  rent: 'Rent',
  utilities: 'Utilities',
  other: 'Other',
};

export const rejectedPayments = {
  title: 'Rejected payments',
  notice_one: '{{count}} rejected payment needs a decision',
  notice_other: '{{count}} rejected payments need a decision',
  review: 'Review',
  explanation:
    'This money was taken but did not fit its order. It counts for whoever took it until you decide.',
  resolve: 'Decide',
  resolutions: {
    applied: 'Apply to an order',
    returnedByCollector: 'Given back by whoever took it',
    returnedByOffice: 'Given back by the office',
    voided: 'Void: no money was taken',
  },
  resolutionHints: {
    applied: 'It counts as that order’s payment',
    returnedByCollector: 'Comes off that person’s cash',
    returnedByOffice: 'Comes off the office’s account',
    voided: 'Entered twice or by mistake',
  },
  orderMissing: 'Its order has not reached the server. If it arrives, the payment is applied to it.',
  confirmApplyMessage: 'The payment of {{amount}} is applied to this order.',
  confirmMessage: 'This settles the payment of {{amount}}, and cannot be changed afterwards.',
  confirm: 'Confirm',
  search: 'Name, phone or order number',
  noOrders:
    'No order found with at least {{amount}} due. To keep a part, mark it as given back by the office and record that part on the order.',
  emptyTitle: 'Nothing to decide',
  emptyMessage: 'A payment that the server could not apply appears here.',
};
