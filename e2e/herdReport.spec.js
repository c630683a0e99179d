import { createClient, expect, test } from './support';
import { publishHerdReport } from './support/herdReport';
import { countTaps } from './support/tapCounter';

const POSITIVE_INDEXES = [57, 131, 200];

test('finds the positive animals of 200 samples within two taps of Home', async ({
  openApp,
}) => {
  const client = await createClient();
  await publishHerdReport(client, {
    values: Array.from({ length: 200 }, (_, index) =>
      POSITIVE_INDEXES.includes(index + 1) ? '0.92' : '0.04',
    ),
  });
  const page = await openApp(client.email);
  const getTapCount = await countTaps(page);

  await page.getByRole('button', { name: '3 of 200 positive' }).click();

  await expect(page.getByRole('img', { name: /^Histogram/ })).toBeVisible();
  await expect(page.getByText(/^Cow \d+$/)).toHaveText(
    POSITIVE_INDEXES.map(index => `Cow ${index}`),
  );
  expect(await getTapCount()).toBeLessThanOrEqual(2);
});

test('does not call a herd with an unflagged value negative', async ({
  openApp,
}) => {
  const client = await createClient();
  await publishHerdReport(client, { values: ['0.04', '<0.5'] });
  const page = await openApp(client.email);

  await page.getByRole('button', { name: 'See results' }).click();

  await expect(
    page.getByText('Not in the chart: <0.5 (1 sample, no flag)'),
  ).toBeVisible();
});
