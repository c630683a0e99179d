import {
  blockRequests,
  buildSamples,
  createClient,
  createOrder,
  expect,
  finaliseSamples,
  publishReport,
  TEST_LOGINS,
  test,
} from '../support';
import { openLabOrder, pressButton } from '../support/labScreens';
import { openReport, openReportsTab } from '../support/reportScreens';
import { captureOffline, interceptRequests } from '../support/requestStates';
import { fillSearch } from '../support/search';

test.slow();

test('list', async ({ openApp, capture }) => {
  let captureRequestStates;
  const page = await openReportsTab(openApp, TEST_LOGINS.client, {
    async beforeLoad(newPage) {
      captureRequestStates = await interceptRequests(newPage, '/reports');
    },
  });
  await captureRequestStates(capture, 'list');
  await expect(page.getByRole('button', { name: /ZL-/ }).first()).toBeVisible();
  await capture(page);
  await captureOffline(page, capture, 'list');

  await fillSearch(page, 'reports', 'Buttercup 99');
  await expect(page.getByText(/^No reports match/)).toBeVisible();
  await capture(page, { name: 'no match' });
});

test('empty', async ({ openApp, capture }) => {
  const page = await openReportsTab(openApp, (await createClient()).email);
  await expect(page.getByText('No reports yet')).toBeVisible();
  await capture(page);
});

test('one animal', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'delivered',
    samples: buildSamples(1, {
      species: 'dog',
      animalRef: 'Bruno',
      analysisCodes: ['CHEM-SA'],
    }),
    values: { GLU: '<20', BUN: '48', CREA: '14.2', PHOS: '4.1' },
    comments: 'Azotaemia. Repeat with urinalysis in two weeks.',
  });
  const page = await openReport(openApp, client.email, order.code);
  await capture(page);

  const restoreApi = await blockRequests(
    page,
    `/reports/${order.reportId}/pdf`,
  );
  await page.getByRole('button', { name: 'View PDF' }).click();
  await expect(page.getByText('Could not reach the lab')).toBeVisible();
  await capture(page, { name: 'pdf unreachable' });

  await restoreApi();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/^Page 1 of \d$/)).toBeVisible();
  await capture(page, { name: 'pdf' });
});

test('herd', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'in_progress',
    samples: buildSamples(12, { analysisCodes: ['MAP-AB'] }),
  });
  await finaliseSamples(order, order.samples.slice(0, 2), { RATIO: '1.04' });
  await finaliseSamples(order, order.samples.slice(2, 3), { RATIO: '0.5' });
  await finaliseSamples(order, order.samples.slice(3), { RATIO: '0.08' });
  await publishReport(order, 'Confirm the three positive cows by faecal PCR.');
  await capture(await openReport(openApp, client.email, order.code));
});

test('cultures', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'delivered',
    samples: buildSamples(2, {
      sampleType: 'milk',
      analysisCodes: ['MAST-CULT', 'SCC'],
    }),
    values: {
      GROWTH: 'Heavy growth',
      ORGANISM: 'Staphylococcus aureus',
      PEN: 'Resistant',
      SCC: '840',
    },
  });
  await capture(await openReport(openApp, client.email, order.code));
});

test('publish', async ({ openApp, capture }) => {
  const order = await createOrder(await createClient(), {
    status: 'in_progress',
  });
  await finaliseSamples(order, order.samples, { RATIO: '1.2' });
  const page = await openApp(TEST_LOGINS.lab);
  await openLabOrder(page, order);
  await pressButton(page, 'Review and publish');
  await page
    .getByRole('textbox', { name: 'Lab comments' })
    .fill('Both cows have met the virus.');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await capture(page);

  await pressButton(page, 'Publish report');
  await expect(page.getByText('Publish this report?')).toBeVisible();
  await capture(page, { name: 'publish confirmation' });
});
