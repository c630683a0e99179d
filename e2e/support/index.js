export { expect } from '@playwright/test';
export * from './accounts';
export { createApiClient, signIn } from './api';
export { test } from './fixtures';
export { listMail, readCode } from './inbox';
export * from './network';
export * from './orders';
export { expectRequestFailure } from './pageErrors';
