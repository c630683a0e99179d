import { createClient, expect, test } from '../support';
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
});
