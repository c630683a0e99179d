import {
  expect,
  expectRequestFailure,
  finaliseSamples,
  signIn,
  test,
  TEST_LOGINS,
} from './support';
import { pressButton } from './support/labScreens';
import { openPlateOrder, pasteLines } from './support/resultImport';
import { countTaps } from './support/tapCounter';

async function getFromLab(path) {
  const { api } = await signIn(TEST_LOGINS.lab);
  return api.get(path);
}

async function listValues(sample) {
  const { fields } = await getFromLab(`/lab/samples/${sample.id}`);
  return fields.map(field => [field.analysisCode, field.result?.value]);
}

test('results and finalises a 92-sample plate in at most 6 taps', async ({
  openApp,
}) => {
  const { page, order } = await openPlateOrder(openApp, 92);
  const getTapCount = await countTaps(page);

  await pressButton(page, 'Import results');
  await pasteLines(page, [
    'Sample;Well;S/P',
    'Pos control;A1;1,000',
    ...order.samples.map(({ code, index }) => `${code};B${index};${index},5`),
  ]);
  await pressButton(page, 'Save 92 values');
  await pressButton(page, 'Mark 92 samples final');

  await expect(page.getByText('Review and publish')).toBeEnabled();
  await expect
    .poll(async () => {
      const { samples } = await getFromLab(`/lab/orders/${order.id}`);
      return samples.filter(({ status }) => status === 'final').length;
    })
    .toBe(92);
  expect(await getTapCount()).toBeLessThanOrEqual(6);
  expect(await listValues(order.samples[9])).toEqual([['PRRS-AB', '10.50']]);
});

test('saves an ambiguous column to the chosen analysis', async ({
  openApp,
}) => {
  const { page, order } = await openPlateOrder(openApp, 1, [
    'PRRS-AB',
    'MHYO-AB',
  ]);
  await pressButton(page, 'Import results');
  await pasteLines(page, ['Tube\tS/P', '1\t0.45']);

  await pressButton(page, 'Choose');
  await page.getByRole('radio', { name: /Mycoplasma/ }).click();
  await pressButton(page, 'Save 1 value');

  await expect(page.getByText('1 value saved')).toBeVisible();
  expect(Object.fromEntries(await listValues(order.samples[0]))).toEqual({
    'MHYO-AB': '0.45',
  });
});

test('reloads the preview when a sample became final meanwhile', async ({
  openApp,
}) => {
  const { page, order } = await openPlateOrder(openApp, 2);
  await pressButton(page, 'Import results');
  await pasteLines(page, ['1\t0.45', '2\t0.02']);
  await expect(page.getByText('Save 2 values')).toBeVisible();
  await finaliseSamples(order, [order.samples[0]]);
  expectRequestFailure(page, 409);

  await pressButton(page, 'Save 2 values');

  await expect(page.getByText('Save 1 value')).toBeVisible();
  expect(await listValues(order.samples[1])).toEqual([['PRRS-AB', undefined]]);
});
