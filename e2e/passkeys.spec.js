import { createClient, expect, expectRequestFailure, test } from './support';
import { pressButton } from './support/labScreens';
import { openPasskeyOffer, openPasskeys } from './support/passkeys';

async function registerPasskey(page) {
  const client = await createClient();
  await openPasskeyOffer(page, client.email);
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
}

async function signOut(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
}

test('a passkey added after a sign-in by code signs the user in', async ({
  page,
}) => {
  await registerPasskey(page);
  await signOut(page);

  await pressButton(page, 'Sign in with a passkey');

  await openPasskeys(page);
  await expect(page.getByText(/Last used/)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page }) => {
  await registerPasskey(page);
  await openPasskeys(page);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove passkey');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);

  expectRequestFailure(page, 400);
  await pressButton(page, 'Sign in with a passkey');

  await expect(page.getByText('This passkey no longer works.')).toBeVisible();
});

test('a phone holds one passkey for an account', async ({ page }) => {
  await registerPasskey(page);
  await openPasskeys(page);

  await pressButton(page, 'Add a passkey');

  await expect(
    page.getByText('This phone already has a passkey'),
  ).toBeVisible();
});
