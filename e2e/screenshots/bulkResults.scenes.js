import { expect, test, TEST_LOGINS } from '../support';
import {
  createPartlyReceivedOrder,
  openAnalyteList,
} from '../support/bulkResults';
import {
  openFirstAnalysis,
  pressButton,
  typeValues,
} from '../support/labScreens';

test('list', async ({ openApp, capture }) => {
  const order = await createPartlyReceivedOrder(24, {
    species: 'pig',
    sampleType: 'oral_fluid',
    analysisCodes: ['IAV-PCR'],
    animalRef: 'Pen 4',
  });
  const page = await openApp(TEST_LOGINS.lab);
  await openAnalyteList(page, order);
  await typeValues(page, 'S1 · Pen 4', ['24.5']);
  await expect(page.getByText('1 of 24 saved')).toBeVisible();
  await capture(page);

  await pressButton(page, 'Set the remaining to Not detected');
  await pressButton(page, 'Set 22 samples to Not detected');
  await expect(page.getByText('2 samples skipped:')).toBeVisible();
  await capture(page, { name: 'skipped' });

  await pressButton(page, 'Done');
  await pressButton(page, 'Back to order');
  await expect(page.getByText('Mark 23 samples final')).toBeVisible();
  await capture(page, { name: 'order' });
});

test('analyses', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab);
  await page.getByRole('tab', { name: 'Worklist' }).click();
  await pressButton(page, 'Show by analysis');
  await expect(page.getByText(/samples? in \d+ order/).first()).toBeVisible();
  await capture(page);

  await openFirstAnalysis(page);
  await expect(page.getByRole('button', { name: /ZL-/ }).first()).toBeVisible();
  await capture(page, { name: 'analysis-orders' });
});
