import { test as baseTest, expect } from '@playwright/test';
import { TOKEN_KEY } from '../../dev/preview/services/tokenStore';
import { signIn } from './api';
import { captureScene } from './captureScene';
import { collectPageErrors } from './pageErrors';
import { emulatePhone, PHONE } from './phone';
import { APP_URL } from './settings';

export const test = baseTest.extend({
  /** Prepares a page as a phone, and fails the test if the page logs an error. */
  preparePage: async ({}, provide) => {
    const errors = [];
    await provide(async page => {
      collectPageErrors(page, errors);
      await emulatePhone(page, PHONE);
      return page;
    });
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  /** A signed-out phone. Start with `page.goto('/')`. */
  page: async ({ page, preparePage }, provide) => {
    await provide(await preparePage(page));
  },

  /** Opens the app on another phone, in a new session of `email`. */
  openApp: async ({ browser, preparePage }, provide) => {
    const contexts = [];
    await provide(async (email, { beforeLoad } = {}) => {
      const { token } = await signIn(email);
      const localStorage = [{ name: TOKEN_KEY, value: token }];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: APP_URL, localStorage }],
        },
      });
      contexts.push(context);
      const page = await preparePage(await context.newPage());
      await beforeLoad?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  capture: async ({ browser }, provide, testInfo) => {
    await provide((page, options) =>
      captureScene({ browser, page, testInfo, ...options }),
    );
  },
});
