import { screen } from '@testing-library/react-native';
import { BUSINESS } from '../../../dev/testing/accountFixtures';
import { pressControl } from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  ANIMAL_ID,
  buildNumericResult,
  buildSource,
} from '../../../dev/testing/historyFixtures';
import { openReportsTab } from '../../../dev/testing/reportDriver';
import {
  buildReport,
  buildReportSample,
  REPORT_ID,
} from '../../../dev/testing/reportFixtures';

const PREVIOUS_ROUTE = `GET /reports/${REPORT_ID}/previous-values`;

async function openReport({
  previous = buildNumericResult('171'),
  animalId = ANIMAL_ID,
  status = 'published',
}) {
  const sample = buildReportSample(1, { animalId });
  const report = buildReport({ samples: [sample], status });
  const api = new FakeApi().respond(PREVIOUS_ROUTE, {
    businessId: BUSINESS.id,
    orderId: report.orderId,
    items: [{ ...previous, ...buildSource(0), sampleId: sample.id }],
  });
  await openReportsTab(report, api);
  await pressControl(/Bruno/);
  return api;
}

test('shows the previous value and its date', async () => {
  await openReport({});

  expect(await screen.findByText(/^Was 171 on 9 Apr/)).toBeOnTheScreen();
});

test('names the previous unit when it differs', async () => {
  await openReport({ previous: buildNumericResult('1.9', { unit: 'mg/dL' }) });

  expect(await screen.findByText(/^Was 1\.9 mg\/dL on/)).toBeOnTheScreen();
});

test.each([
  ['a lot', { animalId: null }],
  ['a draft', { status: 'draft' }],
])('offers no history for %s', async (_name, options) => {
  const api = await openReport(options);

  expect(screen.getByText('Creatinine')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Creatinine/ })).toBeNull();
  expect(api.getRequests(PREVIOUS_ROUTE)).toEqual([]);
});
