import { expect } from '@playwright/test';
import { enterCode, requestCode } from './signUp';

/** Gives `page` a built-in authenticator that approves every request. Without one, the app offers no passkey. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function openPasskeyOffer(page, email) {
  await addVirtualAuthenticator(page);
  await enterCode(page, await requestCode(page, email));
  await expect(page.getByText('Sign in faster next time')).toBeVisible();
}

export async function openPasskeys(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Passkeys/ }).click();
}
