// Each export of a file below is a top-level key: `export const orders = { title }` is `t('orders.title')`.
export * from './auth';
export * from './settings';
export * from './common';
export * from './errors';
