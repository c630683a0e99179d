import {
  buildSamples,
  createClient,
  createOrder,
  createVet,
  expect,
  finaliseSamples,
  linkVet,
  publishReport,
  TEST_LOGINS,
  test,
} from '../support';
import { openLabOrder, pressButton } from '../support/labScreens';
import {
  openReport,
  openReportsTab,
  waitForPdf,
} from '../support/reportScreens';
import { captureOffline, interceptRequests } from '../support/requestStates';
import { fillSearch } from '../support/search';

const LONG_FARM_NAME =
  'Llanfairpwllgwyngyll Pedigree Livestock and Equine Partners';
const LONG_VET_NAME =
  'Dr Maria de las Mercedes Featherstonehaugh-Cholmondeley Rees';
const LONG_ANIMAL_REF =
  'Champion Llanfairpwllgwyngyll Midnight Marauder of Millbrook';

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
  const accounts = { client: await createClient(), vet: await createVet() };
  for (const [role, { email }] of Object.entries(accounts)) {
    const page = await openReportsTab(openApp, email);
    await expect(page.getByText(/^A report appears here/).last()).toBeVisible();
    await capture(page, { name: `${role} empty` });
  }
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
  let captureReportStates;
  const page = await openReportsTab(openApp, client.email, {
    async beforeLoad(newPage) {
      captureReportStates = await interceptRequests(newPage, '/reports/');
    },
  });
  await page.getByRole('button', { name: order.code }).click();
  await captureReportStates(capture, 'report');
  await expect(page.getByText('Lab comments')).toBeVisible();
  await capture(page);
  await captureOffline(page, capture, 'report');

  const capturePdfStates = await interceptRequests(
    page,
    `/reports/${order.reportId}/pdf`,
  );
  await pressButton(page, 'View PDF');
  await capturePdfStates(capture, 'pdf');
  await waitForPdf(page);
  await capture(page, { name: 'pdf' });

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await expect(page.getByText('Export results (CSV)')).toBeVisible();
  await capture(page, { name: 'menu' });
});

test('long names', async ({ openApp, capture }) => {
  const client = await createClient({
    businessName: LONG_FARM_NAME,
    farm: { name: LONG_FARM_NAME },
  });
  const vet = await createVet({ displayName: LONG_VET_NAME });
  await linkVet(client, vet);
  const order = await createOrder(client, {
    status: 'in_progress',
    vet,
    shareResults: true,
    samples: [
      ...buildSamples(1, { animalRef: LONG_ANIMAL_REF }),
      ...buildSamples(1),
    ],
  });
  await finaliseSamples(order, order.samples, { RATIO: '1.2' });
  await publishReport(order);

  const page = await openReport(openApp, client.email, order.code);
  await capture(page, { name: 'report with long names' });
  await pressButton(page, 'Share with veterinarian');
  await expect(page.getByRole('switch')).toBeVisible();
  await capture(page, { name: 'sharing with long names' });
  await page.close();

  const vetPage = await openReportsTab(openApp, vet.email);
  const reportRow = vetPage.getByRole('button', { name: order.code });
  await expect(reportRow).toBeVisible();
  await capture(vetPage, { name: 'vet list' });
  await reportRow.click();
  await expect(vetPage.getByRole('button', { name: 'View PDF' })).toBeVisible();
  await capture(vetPage, { name: 'vet report' });
  await vetPage.getByRole('button', { name: LONG_ANIMAL_REF }).click();
  await expect(vetPage.getByRole('img', { name: /^Chart of/ })).toBeVisible();
  await capture(vetPage, { name: 'vet history' });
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
  const client = await createClient({
    businessName: LONG_FARM_NAME,
    farm: { name: LONG_FARM_NAME },
  });
  const order = await createOrder(client, { status: 'in_progress' });
  await finaliseSamples(order, order.samples, { RATIO: '1.2' });
  const page = await openApp(TEST_LOGINS.lab);
  const captureRequestStates = await interceptRequests(
    page,
    `/lab/orders/${order.id}/preview`,
  );
  await openLabOrder(page, order);
  await pressButton(page, 'Review and publish');
  await captureRequestStates(capture, 'publish');
  await page
    .getByRole('textbox', { name: 'Lab comments' })
    .fill('Both cows have met the virus.');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await capture(page);
  await captureOffline(page, capture, 'publish');

  await page.getByRole('button', { name: /^Preview report/ }).click();
  await expect(page.getByRole('button', { name: 'View PDF' })).toBeVisible();
  await capture(page, { name: 'preview' });

  await pressButton(page, 'Back');
  await pressButton(page, 'Publish report');
  await expect(page.getByText('Publish this report?')).toBeVisible();
  await capture(page, { name: 'publish confirmation' });
});
