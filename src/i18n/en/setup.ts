export const setup = {
  title: 'Get set up',
  progress: '{{doneCount}} of {{stepCount}} done',
  headline: 'Make Kirkit yours',
  message: 'Do these in any order. You can take orders right away.',
  completeHeadline: 'You are all set',
  completeMessage: 'You can change any of these in Settings.',
  hide: 'Hide this from Orders',
  steps: {
    details: {
      title: 'Enter your phone and address',
      description: 'For receipts and the start of routes',
    },
    logo: {
      title: 'Add your logo',
      description: 'For labels, receipts and tracking',
    },
    prices: {
      title: 'Set your prices',
      description: 'Replace the starter prices with yours',
    },
    customers: {
      title: 'Import your customers',
      description: 'From Excel, with their debts',
    },
    staff: {
      title: 'Invite your staff',
      description: 'Ticked when the first one joins',
    },
    printer: {
      title: 'Pair a printer',
      description: 'Print QR labels at the door',
    },
  },
};
