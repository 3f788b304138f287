export const sync = {
  needsConnection: 'Needs a connection',
  connectionNotice: 'This needs a connection. Try again when you are back online.',
};
