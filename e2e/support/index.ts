export { expect } from '@playwright/test';

export * from './accounts';
export * from './api';
export * from './app';
export * from './capture';
export * from './network';
export * from './orders';
export * from './routes';
export * from './sms';
export * from './stores';
export * from './test';
