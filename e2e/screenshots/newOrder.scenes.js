import { blockRequests, createClient, expect, test } from '../support';
import {
  chooseAnalysis,
  fillSamples,
  openWizard,
  pressButton,
  typeAnimals,
} from '../support/newOrder';

const FARM = { species: ['cattle', 'sheep', 'dog'] };

test('steps', async ({ openApp, capture }) => {
  const client = await createClient({ farm: FARM });
  const page = await openApp(client.email);
  await openWizard(page);
  await expect(page.getByRole('radio', { name: 'Oak Farm' })).toBeVisible();
  await capture(page, { name: 'farm' });

  await pressButton(page, 'Continue');
  await chooseAnalysis(page);
  await typeAnimals(page, [
    'UK 123456 700412',
    'UK 123456 100413',
    'uk123456700412',
  ]);
  await capture(page, { name: 'samples' });

  await pressButton(page, 'Continue');
  await capture(page, { name: 'dispatch' });

  await pressButton(page, 'Continue');
  const restoreApi = await blockRequests(page, '/orders');
  await pressButton(page, 'Send order');
  await expect(
    page.getByRole('button', { name: 'Retry' }).last(),
  ).toBeEnabled();
  await capture(page, { name: 'review-unreachable' });

  await restoreApi();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Order sent')).toBeVisible();
  await capture(page, { name: 'sent' });
});

test('groups', async ({ openApp, capture }) => {
  const client = await createClient({ farm: FARM });
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy']);
  await page.getByRole('button', { name: 'Analyses' }).click();
  await capture(page, { name: 'analyses' });

  await pressButton(page, 'Done');
  await pressButton(page, 'Add another group');
  await pressButton(page, 'Continue');
  await capture(page, { name: 'incomplete-group' });
});
