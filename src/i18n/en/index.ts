// Each export of a file below is a top-level key: `export const orders = { title }` is `t('orders.title')`.
export * from './common';
export * from './errors';
