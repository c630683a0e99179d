import { expect } from '@playwright/test';
import { PUSH_PERMISSION_KEY } from '../../dev/preview/services/BrowserPushService';

/** Waits until the worker has created `count` notifications for `account`. */
export function waitForNotifications(account, count) {
  return expect
    .poll(async () => (await account.api.get('/notifications')).items)
    .toHaveLength(count);
}

/** Options of `openApp` for a phone whose notification permission is `permission`. */
export function buildPermissionOptions(permission) {
  return {
    beforeLoad: page =>
      page.addInitScript(
        ([key, value]) => localStorage.setItem(key, value),
        [PUSH_PERMISSION_KEY, permission],
      ),
  };
}

export async function openInbox(page) {
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Notifications', exact: true }),
  ).toBeVisible();
}
