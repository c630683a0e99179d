// The lab's confirmations, actions in flight and refusals.
import {
  blockRequests,
  buildSamples,
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  setOffline,
  signIn,
  test,
  TEST_LOGINS,
} from '../support';
import { openStaff } from '../support/accountScreens';
import { openDeliveredOrder, startAmendment } from '../support/amendments';
import { openPublishScreen } from '../support/attachments';
import {
  COGGINS_TEST,
  createPartlyReceivedOrder,
  openAnalyteList,
} from '../support/bulkResults';
import {
  copyAnalysis,
  getInput,
  openAnalysis,
  openCatalogue,
  updateAnalysis,
} from '../support/catalogueScreens';
import {
  METABOLIC_PROFILE,
  openSampleSheet,
  pressButton,
  typeValues,
} from '../support/labScreens';
import { openNewsAdmin, writeNews } from '../support/news';
import { captureInFlight } from '../support/requestStates';
import { openPlateOrder, pasteLines } from '../support/resultImport';

const FIRST_ANALYTE = 'β-hydroxybutyrate';

async function createProfileOrder() {
  return createOrder(await createClient(), {
    status: 'in_progress',
    samples: buildSamples(2, METABOLIC_PROFILE),
  });
}

async function captureSheet(page, capture, name) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, { name });
}

test('result conflict', async ({ openApp, capture }) => {
  const order = await createProfileOrder();
  const page = await openApp(TEST_LOGINS.lab);
  const colleaguePage = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order);
  await openSampleSheet(colleaguePage, order);
  await typeValues(colleaguePage, FIRST_ANALYTE, ['3.1']);
  await expect(colleaguePage.getByText('1 of 5 saved')).toBeVisible();
  await colleaguePage.close();
  expectRequestFailure(page, 409);
  await typeValues(page, FIRST_ANALYTE, ['0.5']);
  await expect(page.getByText('Keep saved value')).toBeVisible();
  await capture(page);

  await pressButton(page, 'Back');
  await captureSheet(page, capture, 'discard values');
});

test('finalise', async ({ openApp, capture }) => {
  const order = await createProfileOrder();
  const page = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order);
  const restoreApi = await blockRequests(page, '/lab/orders');
  await typeValues(page, FIRST_ANALYTE, ['3.1']);
  await expect(page.getByText('1 value not saved')).toBeVisible();
  await capture(page, { name: 'value not saved' });

  await restoreApi();
  await typeValues(page, FIRST_ANALYTE, ['', '0.2', '5', '30']);
  await pressButton(page, 'Mark one value as not tested');
  await captureSheet(page, capture, 'choose untested value');
  await page.getByRole('button', { name: /^AST/ }).click();
  await pressButton(page, 'Haemolysed');
  await pressButton(page, 'Mark as not tested');
  await captureInFlight(page, capture, {
    name: 'finalising',
    pathPrefix: `/lab/samples/${order.samples[0].id}/finalise`,
    startAction: () => pressButton(page, 'Mark sample final'),
  });
});

test('close sample', async ({ openApp, capture }) => {
  const order = await createPartlyReceivedOrder(2);
  const page = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order, 2);
  await capture(page, { name: 'sample not received' });

  await pressButton(page, 'Sample cannot be tested');
  await pressButton(page, 'Never arrived');
  await captureSheet(page, capture, 'close sample');

  await pressButton(page, 'Close as not tested');
  await expect(page.getByText('Reopen sample')).toBeVisible();
  await capture(page, { name: 'sample not tested' });

  await pressButton(page, 'Reopen sample');
  await captureSheet(page, capture, 'reopen sample');
});

test('fill remaining', async ({ openApp, capture }) => {
  const order = await createPartlyReceivedOrder(4, COGGINS_TEST);
  const page = await openApp(TEST_LOGINS.lab);
  await openAnalyteList(page, order);
  await pressButton(page, 'Set the remaining to Negative');
  await captureInFlight(page, capture, {
    name: 'filling remaining',
    pathPrefix: `/lab/orders/${order.id}/fill-remaining`,
    startAction: () => pressButton(page, 'Set 3 samples to Negative'),
  });
});

test('choose analyte', async ({ openApp, capture }) => {
  const order = await createProfileOrder();
  const page = await openApp(TEST_LOGINS.lab);
  await openAnalyteList(page, order);
  await capture(page, { name: 'list of several analytes' });

  await pressButton(page, /Change/);
  await captureSheet(page, capture, 'choose analyte');
});

test('import', async ({ openApp, capture }) => {
  const { page, order } = await openPlateOrder(openApp, 2);
  await pressButton(page, 'Import results');
  await pasteLines(page, ['Tube,S/P', '1,"0.87']);
  await expect(page.getByText(/quotation mark/)).toBeVisible();
  await capture(page, { name: 'import unreadable' });

  await pasteLines(page, ['Pen\tS/P', 'North\t0.87']);
  await expect(page.getByText('This table cannot be imported')).toBeVisible();
  await capture(page, { name: 'import refused' });

  await pressButton(page, 'Start over');
  await pasteLines(page, ['1\t0.87', '2\t0.05']);
  await captureInFlight(page, capture, {
    name: 'importing',
    pathPrefix: `/lab/orders/${order.id}/results`,
    startAction: () => pressButton(page, 'Save 2 values'),
  });
});

test('publish', async ({ openApp, capture }) => {
  const { order, labPage: page } = await openPublishScreen(openApp);
  const restoreApi = await blockRequests(
    page,
    `/lab/orders/${order.id}/comments`,
  );
  await getInput(page, 'Lab comments').fill('Retest in eight weeks.');
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await capture(page, { name: 'comments not saved' });

  await restoreApi();
  await pressButton(page, 'Publish report');
  await captureInFlight(page, capture, {
    name: 'publishing',
    pathPrefix: `/lab/orders/${order.id}/publish`,
    startAction: () => pressButton(page, 'Publish'),
  });
});

test('amend', async ({ openApp, capture }) => {
  const { page } = await openDeliveredOrder(openApp);
  await capture(page, { name: 'delivered order' });

  await pressButton(page, 'Amend report');
  await captureSheet(page, capture, 'start amendment');

  await pressButton(page, 'Close');
  await startAmendment(page);
  await pressButton(page, 'Discard amendment');
  await captureSheet(page, capture, 'discard amendment');
});

test('analysis conflict', async ({ openApp, capture }) => {
  const analysis = await copyAnalysis('SCC');
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 409);
  await openCatalogue(page);
  await openAnalysis(page, analysis.code);
  await getInput(page, 'Turnaround in working days').fill('9');
  analysis.analytes[0].referenceRanges[0].high = 300;
  await updateAnalysis({ ...analysis, turnaroundDays: 4 });
  await captureInFlight(page, capture, {
    name: 'saving analysis',
    pathPrefix: '/lab/catalogue',
    startAction: () => pressButton(page, 'Save'),
  });
  await captureSheet(page, capture, 'analysis conflict');
});

test('news conflict', async ({ openApp, capture }) => {
  const title = 'Courier times over Easter';
  const page = await openNewsAdmin(openApp);
  expectRequestFailure(page, 409);
  await writeNews(page, { title, body: 'No collection on Friday.' });
  // The response is held during the capture, which can outlast the action timeout.
  const creation = page.waitForResponse(response => response.status() === 201, {
    timeout: 0,
  });
  await captureInFlight(page, capture, {
    name: 'saving news',
    pathPrefix: '/lab/news',
    startAction: () => pressButton(page, 'Save draft'),
  });

  const { id } = await (await creation).json();
  const { api } = await signIn(TEST_LOGINS.lab);
  await api.put(`/lab/news/${id}`, {
    title,
    body: 'No collection on Friday or Monday.',
  });
  await expect(page.getByText('Saved', { exact: true })).toBeHidden();
  await getInput(page, 'Text').fill('The last collection is on Thursday.');
  await pressButton(page, 'Save draft');
  await captureSheet(page, capture, 'news conflict');

  await pressButton(page, 'Keep saved version');
  await pressButton(page, 'Publish');
  await captureSheet(page, capture, 'publish news');
});

test('add colleague', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab);
  await openStaff(page);
  await pressButton(page, 'Add colleague');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter your colleague’s name.')).toBeVisible();
  await capture(page, { name: 'add colleague errors' });

  expectRequestFailure(page, 409);
  await getInput(page, 'Their name').fill('Ana Ruiz');
  await getInput(page, 'Their e-mail address').fill(TEST_LOGINS.client);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('already');
  await capture(page, { name: 'add colleague refused' });

  await setOffline(page, true);
  await expect(page.getByText('Saving needs a connection.')).toBeVisible();
  await capture(page, { name: 'add colleague offline' });
});
