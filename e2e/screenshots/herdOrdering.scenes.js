import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  test,
} from '../support';
import { buildTags, openSamplesStep, scanTag } from '../support/herdOrdering';
import { pressButton } from '../support/newOrder';
import { pasteLines } from '../support/resultImport';

test('sources', async ({ openApp, capture }) => {
  const client = await createClient({
    farm: { species: ['cattle', 'sheep', 'dog'] },
  });
  await createOrder(client, { samples: buildSamples(8) });
  const page = await openApp(client.email);
  await openSamplesStep(page);
  await pasteLines(page, buildTags(24));
  await pressButton(page, 'Add 24 animals');
  await pressButton(page, 'Dismiss');
  await capture(page, { name: 'samples' });
  await page
    .getByText('Animals or lots')
    .evaluate(heading => heading.scrollIntoView());
  await capture(page, { name: 'animals' });

  await pressButton(page, 'Scan');
  await scanTag(page, '982000123456789');
  await capture(page, { name: 'scan' });
  await pressButton(page, 'Done');

  await pressButton(page, 'Recent');
  await page.getByRole('checkbox', { name: 'Cow 7' }).click();
  await capture(page, { name: 'recent' });
  await pressButton(page, 'Add 1 animal');
  await pressButton(page, 'Dismiss');

  await page.getByRole('button', { name: 'Edit S2,' }).click();
  await expect(page.getByRole('heading', { name: 'Edit S2' })).toBeVisible();
  await capture(page, { name: 'edit' });
});
