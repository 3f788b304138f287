export * from './auth';
export * from './settings';
export * from './common';
export * from './errors';
