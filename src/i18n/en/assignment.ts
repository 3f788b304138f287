export const assignment = {
  assignDriver: 'Assign driver',
  noDriver: 'No driver',
  assigned_one: 'Order assigned to {{name}}',
  assigned_other: '{{count}} orders assigned to {{name}}',
  unassigned_one: 'The order has no driver now',
  unassigned_other: '{{count}} orders have no driver now',
};

export const selection = {
  start: 'Select',
  selectAll: 'Select all',
  clear: 'Clear',
  count: '{{count}} selected',
  hint: 'Tap the orders to change together',
};
