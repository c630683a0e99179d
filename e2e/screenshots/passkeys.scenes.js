import { createClient, expect, test } from '../support';
import { pressButton } from '../support/labScreens';
import { openPasskeyOffer, openPasskeys } from '../support/passkeys';
import {
  captureInFlight,
  captureOffline,
  interceptRequests,
} from '../support/requestStates';

test.slow();

test('offer', async ({ page, capture }) => {
  await openPasskeyOffer(page, (await createClient()).email);
  await capture(page);

  await pressButton(page, 'Not now');
  await openPasskeys(page);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await capture(page, { name: 'empty' });

  await captureInFlight(page, capture, {
    name: 'adding',
    pathPrefix: '/',
    startAction: () => pressButton(page, 'Add a passkey'),
  });
  await expect(page.getByText('Not used yet')).toBeVisible();
  await capture(page, { name: 'list' });

  await captureOffline(page, capture, 'list');

  await pressButton(page, 'Remove');
  await expect(page.getByText('Remove this passkey?')).toBeVisible();
  await capture(page, { name: 'remove confirmation' });
});

test('unsupported', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  const captureRequestStates = await interceptRequests(page, '/me/passkeys');
  await openPasskeys(page);
  await captureRequestStates(capture, 'list');
  await expect(
    page.getByRole('button', { name: 'Add a passkey' }),
  ).toBeDisabled();
  await capture(page);
});
