import {
  blockRequests,
  buildSamples,
  createClient,
  createOrder,
  createVet,
  expect,
  expectRequestFailure,
  finaliseSamples,
  holdRequests,
  linkVet,
  publishReport,
  setOffline,
  setShare,
  TEST_LOGINS,
  test,
} from '../support';
import { createLinkedAccounts } from '../support/approvalScreens';
import { openLabOrder, pressButton } from '../support/labScreens';
import {
  openReport,
  openReportsTab,
  waitForPdf,
} from '../support/reportScreens';
import {
  captureFailedRefresh,
  captureInFlight,
  captureOffline,
  corruptResponse,
  interceptRequests,
} from '../support/requestStates';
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
  await captureFailedRefresh(page, capture, 'list');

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

test('no match for the farm', async ({ openApp, capture }) => {
  const client = await createClient();
  const page = await openReportsTab(openApp, client.email);
  await page.getByRole('button', { name: /^Filter by farm/ }).click();
  await page.getByRole('radio', { name: client.farm.name }).click();
  await expect(page.getByText('No reports for this farm')).toBeVisible();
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
  await captureFailedRefresh(page, capture, 'report');

  await page.getByRole('button', { name: /^Out of range/ }).click();
  await capture(page, { name: 'out of range' });

  const capturePdfStates = await interceptRequests(
    page,
    `/reports/${order.reportId}/pdf`,
  );
  await pressButton(page, 'View PDF');
  await capturePdfStates(capture, 'pdf');
  await waitForPdf(page);
  await capture(page, { name: 'pdf' });
  await captureOffline(page, capture, 'pdf');
});

test('files', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, { status: 'delivered' });
  const page = await openReport(openApp, client.email, order.code);
  await pressButton(page, 'More actions');
  await expect(page.getByText('Export results (CSV)')).toBeVisible();
  await capture(page, { name: 'menu' });

  await setOffline(page, true);
  await expect(page.getByText('Exporting needs a connection.')).toBeVisible();
  await capture(page, { name: 'menu offline' });
  await setOffline(page, false);

  await captureInFlight(page, capture, {
    name: 'exporting',
    pathPrefix: `/reports/${order.reportId}/csv`,
    startAction: () =>
      page.getByRole('button', { name: /^Export results/ }).click(),
  });

  await corruptResponse(page, /\/api\/reports\/.+\/pdf$/);
  await captureInFlight(page, capture, {
    name: 'sharing pdf',
    pathPrefix: `/reports/${order.reportId}/pdf`,
    startAction: () => pressButton(page, 'Share PDF'),
  });
  await pressButton(page, 'View PDF');
  await expect(page.getByText('Could not open the PDF')).toBeVisible();
  await capture(page, { name: 'pdf damaged' });
});

test('sharing', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, { status: 'delivered' });
  const sharesPath = `/reports/${order.reportId}/shares`;
  const page = await openReport(openApp, client.email, order.code);
  const restoreApi = await blockRequests(page, sharesPath);
  const releaseList = await holdRequests(page, sharesPath);
  await pressButton(page, 'Share with veterinarian');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, { name: 'sharing loading' });

  releaseList();
  await expect(page.getByText('Could not reach the lab')).toBeVisible();
  await capture(page, { name: 'sharing error' });

  await restoreApi();
  await pressButton(page, 'Retry');
  await expect(page.getByText(/^No veterinarian is linked/)).toBeVisible();
  await capture(page, { name: 'sharing empty' });

  await linkVet(client, await createVet());
  await expect(page.getByRole('switch')).toBeVisible();
  const releaseUpdate = await holdRequests(page, sharesPath);
  await page.getByRole('switch').click();
  await expect(page.getByText('Saving…')).toBeVisible();
  await capture(page, { name: 'sharing saving' });

  releaseUpdate();
  await expect(
    page.getByText('Can read this report', { exact: true }),
  ).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByRole('switch')).toBeDisabled();
  await capture(page, { name: 'sharing offline' });
});

test('withdrawn share', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { status: 'delivered' });
  await setShare(client, order, vet);
  const page = await openReport(openApp, vet.email, order.code);
  expectRequestFailure(page, 404);
  await setShare(client, order, vet, false);
  await expect(page.getByText('This report is not available')).toBeVisible();
  await capture(page);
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
