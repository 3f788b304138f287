export * from './auth';
export * from './common';
export * from './errors';
export * from './locations';
export * from './routes';
export * from './settings';
export * from './sync';
