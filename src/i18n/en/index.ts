// Each export of a file below is a top-level key: `export const orders = { title }` is `t('orders.title')`.
export * from './accounts';
export * from './assignment';
export * from './auth';
export * from './common';
export * from './customers';
export * from './errors';
export * from './locations';
export * from './media';
export * from './messaging';
export * from './orders';
export * from './plant';
export * from './printing';
export * from './routes';
export * from './settings';
export * from './sync';
