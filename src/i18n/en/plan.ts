export const plan = {
  title: 'Plan and packages',
  choose: 'Choose a plan',
  statuses: {
    trial: 'Free trial',
    active: 'Plan active',
    expired: 'Ended',
  },
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  explanations: {
    trial: 'Every feature is free until {{date}}. A plan that you buy now starts after that day.',
    active: 'Paid until {{date}}. It does not renew by itself; a new plan is added to the end.',
    expired:
      'It ended on {{date}}. Nothing has been deleted: you can still look everything up, and customers can track their orders. Buy a plan to make changes again.',
  },
  endingSoon_one: 'Kirkit becomes read-only within a day.',
  endingSoon_other: 'Kirkit becomes read-only in {{count}} days.',
  smsCredits: 'SMS credits',
  freeStorage: 'Storage left',
  kinds: {
    plan: 'Plans',
    sms: 'SMS packages',
    storage: 'Storage packages',
  },
  packageNames: {
    plan: '{{amount}}-month plan',
    sms: '{{amount}} SMS credits',
    storage: '{{amount}} GB storage',
  },
  buy: 'Buy',
  pending: 'Waiting for your transfer',
  history: 'Past purchases',
  unavailableTitle: 'Nothing is on sale yet',
  unavailableMessage:
    'Prices and bank details have not been set on this server. Ask whoever runs it for you.',
  transferTitle: 'Pay by bank transfer',
  transferMessage:
    'Write the reference in the description of your transfer. Your purchase is added once the transfer is confirmed.',
  reference: 'Reference',
  amount: 'Amount',
  recipient: 'Recipient',
  cancel: 'Cancel request',
  keep: 'Keep it',
  cancelTitle: 'Cancel this request?',
  cancelMessage: 'If you have already sent the money, keep it.',
};
