import { readFile } from 'node:fs/promises';
import { createClient, createOrder, expect, test } from './support';
import { openReport } from './support/reportScreens';

test('exports a report’s results as CSV', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client, { status: 'delivered' });
  const page = await openReport(openApp, client.email, order.code);
  await page.getByRole('button', { name: 'More actions' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export results (CSV)' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe(`${order.code}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `"${order.code}-S2","Cow 2","Cattle","Serum"`,
  );
});
