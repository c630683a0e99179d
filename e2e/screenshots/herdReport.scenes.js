import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  finaliseSamples,
  signIn,
  TEST_LOGINS,
  publishReport,
  test,
} from '../support';
import { publishHerdReport } from '../support/herdReport';
import { openReport, waitForPdf } from '../support/reportScreens';

test.slow();

const CELL_COUNT = {
  analysisCode: 'SCC',
  analyteCode: 'SCC',
  sampleType: 'milk',
};
const HERDS = {
  'two values': { values: ['0.04', '0.61'] },
  'equal values': { values: Array(8).fill('0.05') },
  'outlier and one-sided range': {
    ...CELL_COUNT,
    values: [
      '<10',
      '45',
      '80',
      '95',
      '110',
      '150',
      '200',
      '201',
      '340',
      '9800',
    ],
  },
};

async function capturePdf(page, capture, name) {
  await page.getByRole('button', { name: 'View PDF' }).click();
  await waitForPdf(page);
  await capture(page, { name });
}

for (const [title, herd] of Object.entries(HERDS)) {
  test(title, async ({ openApp, capture }) => {
    const client = await createClient();
    await publishHerdReport(client, herd);
    await capture(await openReport(openApp, client.email, /ZL-/));
  });
}

test('fifty values', async ({ openApp, capture }) => {
  const client = await createClient();
  await publishHerdReport(client, {
    values: [
      ...Array.from({ length: 44 }, (_, index) => `0.0${index % 9}`),
      ...['0.12', '0.21', '0.31', '0.58', '0.62', '0.74'],
    ],
    comments: 'Retest the two inconclusive animals in 8 to 12 weeks.',
  });
  const page = await openReport(openApp, client.email, /ZL-/);
  await capture(page);
  await capturePdf(page, capture, 'pdf');
});

test('untested sample', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'in_progress',
    samples: buildSamples(3),
  });
  const [untestedSample, ...testedSamples] = order.samples;
  const lab = await signIn(TEST_LOGINS.lab);
  await lab.api.post(`/lab/samples/${untestedSample.id}/not-tested`, {
    reason: 'The tube arrived broken.',
  });
  await finaliseSamples(order, testedSamples, { RATIO: '0.25' });
  await publishReport(order);
  const page = await openReport(openApp, client.email, order.code);
  await expect(page.getByText('The tube arrived broken.')).toBeVisible();
  await capture(page, { height: 1100 });
});

test('panel', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'in_progress',
    samples: buildSamples(4, { analysisCodes: ['CHEM-LA'] }),
  });
  await finaliseSamples(order, order.samples.slice(0, 3), { GLU: '66' });
  await finaliseSamples(order, order.samples.slice(3), { GLU: '31' });
  await publishReport(order);
  const page = await openReport(openApp, client.email, /ZL-/);
  await page.getByRole('button', { name: /^Glucose 1 low/ }).click();
  await capture(page);
  await capturePdf(page, capture, 'panel pdf');
});
