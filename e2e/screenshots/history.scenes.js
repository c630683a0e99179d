import {
  buildHistory,
  buildNumericResult,
  buildTrend,
} from '../../dev/testing/historyFixtures';
import { buildResult } from '../../dev/testing/reportFixtures';
import { createClient, expect, TEST_LOGINS, test } from '../support';
import { publishCreatinine } from '../support/history';
import { openLabOrder, pressButton } from '../support/labScreens';
import { openReport } from '../support/reportScreens';
import {
  captureFailedRefresh,
  captureOffline,
  interceptRequests,
  replaceResponse,
} from '../support/requestStates';

test.slow();

const HIGH = { flag: 'high' };
const ONE_SIDED = { refLow: null, refHigh: 14, referenceText: '≤ 14' };
const CUTOFFS = {
  refLow: null,
  refHigh: null,
  unit: 'S/P',
  referenceText: 'Negative ≤ 0.19',
  bands: [
    { flag: 'negative', low: null, high: 0.19 },
    { flag: 'inconclusive', low: 0.2, high: 0.29 },
    { flag: 'positive', low: 0.3, high: null },
  ],
};

const HISTORIES = {
  'one point': [buildNumericResult('118')],
  'fifty points': Array.from({ length: 50 }, (_, index) => {
    const value = Math.round(90 + index * 2 + 18 * Math.sin(index));
    return buildNumericResult(String(value), value > 159 ? HIGH : {});
  }),
  'equal values': ['100', '100', '100'].map(value => buildNumericResult(value)),
  outlier: [
    buildNumericResult('70'),
    buildNumericResult('140'),
    buildNumericResult('98000', HIGH),
    buildNumericResult('171', HIGH),
  ],
  'one-sided range': [
    buildNumericResult('<5', ONE_SIDED),
    buildNumericResult('11', ONE_SIDED),
    buildNumericResult('>25', { ...ONE_SIDED, ...HIGH }),
  ],
  'changed unit and range': [
    buildNumericResult('1.1', {
      unit: 'mg/dL',
      refLow: 0.6,
      refHigh: 1.4,
      referenceText: '0.6–1.4',
    }),
    buildNumericResult('132'),
    buildNumericResult('140', {
      refHigh: 125,
      referenceText: '44–125',
      ...HIGH,
    }),
  ],
  'cut-offs and a word': [
    buildResult({
      value: 'Not detected',
      numericValue: null,
      flag: 'negative',
    }),
    buildNumericResult('0.10', { ...CUTOFFS, flag: 'negative' }),
    buildNumericResult('0.52', { ...CUTOFFS, flag: 'positive' }),
  ],
  'animal empty': [
    buildResult({
      value: null,
      numericValue: null,
      flag: null,
      notTestedReason: 'Haemolysed',
    }),
  ],
};

const getChart = page => page.getByRole('img', { name: /^Chart of/ }).first();

const getCreatinineRow = page =>
  page.getByRole('button', { name: /Creatinine.*Was/ });

test('animal', async ({ openApp, capture }) => {
  const page = await openReport(openApp, TEST_LOGINS.client, /Bruno/);
  await expect(getCreatinineRow(page)).toBeVisible();
  await capture(page, { name: 'bruno report' });

  const captureRequestStates = await interceptRequests(page, '/animals/');
  await getCreatinineRow(page).click();
  await captureRequestStates(capture, 'animal');
  await expect(getChart(page)).toBeVisible();
  await capture(page, { name: 'bruno history' });
  await captureOffline(page, capture, 'animal');
  await captureFailedRefresh(page, capture, 'animal');

  await pressButton(page, 'Show values');
  await capture(page, { name: 'animal values', height: 1200 });
});

test('lab', async ({ openApp, capture }) => {
  const client = await createClient();
  await publishCreatinine(client, '1.1');
  const order = await publishCreatinine(client, '2.4');
  const page = await openApp(TEST_LOGINS.lab);
  await openLabOrder(page, order);
  await pressButton(page, 'Open report');
  await expect(page.getByRole('button', { name: 'View PDF' })).toBeVisible();
  await capture(page, { name: 'lab report' });

  await getCreatinineRow(page).click();
  await expect(getChart(page)).toBeVisible();
  await capture(page, { name: 'lab history' });
});

test('animal charts', async ({ openApp, capture }) => {
  const page = await openReport(openApp, TEST_LOGINS.client, /Bruno/);
  for (const [name, results] of Object.entries(HISTORIES)) {
    await replaceResponse(
      page,
      /\/animals\/.+\/history$/,
      buildHistory(results),
    );
    await getCreatinineRow(page).click();
    await expect(page.getByText('ZL-2026-000001')).toBeVisible();
    await capture(page, { name });
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('farm trend', async ({ openApp, capture }) => {
  const page = await openReport(
    openApp,
    TEST_LOGINS.client,
    /4 of 60 positive/,
  );
  const trendLink = page.getByRole('button', { name: /Farm trend/ });
  await expect(page.getByText(/Was \d/).first()).toBeVisible();
  await capture(page, { name: 'herd report' });
  await capture(page, { name: 'herd previous values', height: 1200 });

  const captureRequestStates = await interceptRequests(page, '/farms/');
  await trendLink.click();
  await captureRequestStates(capture, 'farm trend');
  await expect(page.getByRole('img', { name: /in 4 reports/ })).toBeVisible();
  await capture(page);
  await captureOffline(page, capture, 'farm trend');

  await page.getByRole('button', { name: 'Back' }).click();
  const counts = Array.from({ length: 50 }, (_, index) => index % 7);
  await replaceResponse(page, /\/trend\?/, buildTrend(counts));
  await trendLink.click();
  await expect(page.getByRole('img', { name: /in 50 reports/ })).toBeVisible();
  await capture(page, { name: 'fifty reports' });

  await page.getByRole('button', { name: 'Back' }).click();
  await replaceResponse(page, /\/trend\?/, buildTrend([]));
  await trendLink.click();
  await expect(page.getByText('No reports to compare')).toBeVisible();
  await capture(page, { name: 'farm trend empty' });
});
