import {
  blockRequests,
  createClient,
  expect,
  setOffline,
  test,
} from '../support';
import { pressButton } from '../support/labScreens';
import { openPasskeyOffer, openPasskeys } from '../support/passkeys';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByText('Sign in with a passkey')).toBeVisible();
  await capture(page);
});

test('offer', async ({ page, capture }) => {
  await openPasskeyOffer(page, (await createClient()).email);
  await capture(page);

  await pressButton(page, 'Not now');
  await openPasskeys(page);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await capture(page, { name: 'empty' });

  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();
  await capture(page, { name: 'list' });

  await setOffline(page, true);
  await capture(page, { name: 'offline' });
});

test('unreachable', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email, {
    beforeLoad: newPage => blockRequests(newPage, '/me/passkeys'),
  });
  await openPasskeys(page);
  await expect(page.getByText('Could not reach the lab')).toBeVisible();
  await capture(page);
});
