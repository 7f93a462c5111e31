export { expect } from '@playwright/test';
export * from './app';
export * from './clock';
export * from './fixtures';
export * from './notifications';
export * from './pdf';
export * from './pickers';
export * from './sharing';
