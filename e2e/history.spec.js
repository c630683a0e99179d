import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  setShare,
  test,
} from './support';
import { createLinkedAccounts } from './support/approvalScreens';
import { publishCreatinine } from './support/history';
import { openReport } from './support/reportScreens';

test('opens an animal’s history from its previous value, and orders again', async ({
  openApp,
}) => {
  const client = await createClient();
  await publishCreatinine(client, '1.1');
  const order = await publishCreatinine(client, '2.4');
  const page = await openReport(openApp, client.email, order.code);

  await page.getByRole('button', { name: /Creatinine.*Was 1\.1 on/ }).click();

  await expect(
    page.getByRole('img', {
      name: /Creatinine, 2 values, from 1\.1 .* to 2\.4/,
    }),
  ).toBeVisible();
  await page.getByRole('button', { name: /Order again for/ }).click();
  await expect(page.getByRole('heading', { name: 'New order' })).toBeVisible();
});

test('removes an un-shared report from the open history', async ({
  openApp,
}) => {
  const { client, vet } = await createLinkedAccounts();
  const earlierOrder = await publishCreatinine(client, '1.1');
  const order = await publishCreatinine(client, '2.4');
  await setShare(client, earlierOrder, vet);
  await setShare(client, order, vet);
  const page = await openReport(openApp, vet.email, order.code);
  await page.getByRole('button', { name: /Creatinine/ }).click();
  await expect(page.getByRole('img', { name: /2 values/ })).toBeVisible();

  await setShare(client, earlierOrder, vet, false);

  await expect(page.getByRole('img', { name: /1 value: 2\.4/ })).toBeVisible();
});

test('opens the farm trend from a herd report', async ({ openApp }) => {
  const client = await createClient();
  const publishHerd = (sampleCount, value) =>
    createOrder(client, {
      status: 'delivered',
      samples: buildSamples(sampleCount, { analysisCodes: ['MAP-AB'] }),
      values: { RATIO: value },
    });
  await publishHerd(2, '0');
  const order = await publishHerd(3, '150');
  const page = await openReport(openApp, client.email, order.code);

  await page.getByRole('button', { name: /Farm trend/ }).click();

  await expect(
    page.getByRole('img', { name: /2 reports, from 0% .* to 100% .* 3 of 3/ }),
  ).toBeVisible();
});
