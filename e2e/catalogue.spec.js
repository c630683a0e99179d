import { expect, expectRequestFailure, test, TEST_LOGINS } from './support';
import {
  buildAnalysisCode,
  copyAnalysis,
  getAnalysis,
  getGroup,
  getInput,
  openAnalysis,
  openCatalogue,
  saveOverlappingBands,
  toggleAnalyte,
  updateAnalysis,
} from './support/catalogueScreens';
import { pressButton } from './support/labScreens';

test('the lab adds an analysis after an existing code is refused', async ({
  openApp,
}) => {
  const code = buildAnalysisCode();
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 409);
  await openCatalogue(page);
  await pressButton(page, 'Add analysis');
  await getInput(page, 'Analysis name').fill('Cortisol');
  await getInput(page, 'Analysis code').fill('cbc');
  await getInput(page, 'Turnaround in working days').fill('2');
  await getInput(page, 'New category').fill('Hormones');
  await page.getByRole('switch', { name: 'Can be ordered' }).click();
  await page.getByRole('checkbox', { name: 'Dog' }).click();
  await getInput(page, 'New sample type').fill('Saliva swab');
  await pressButton(page, 'Add new sample type');
  await getInput(page, 'Analyte name').fill('Basal cortisol');
  await getInput(page, 'Analyte code').fill('cort');
  await pressButton(page, 'Dog range');
  await getInput(page, 'Low').fill('1,5');
  await getInput(page, 'High').fill('5.5');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'already has the code CBC',
  );

  await getInput(page, 'Analysis code').fill(code);
  await pressButton(page, 'Save');

  await expect(page.getByText('Analysis saved')).toBeVisible();
  expect(await getAnalysis(code)).toMatchObject({
    category: 'hormones',
    sampleTypes: ['saliva_swab'],
    analytes: [
      {
        code: 'CORT',
        referenceRanges: [{ species: 'dog', low: 1.5, high: 5.5 }],
      },
    ],
  });
});

test('overlapping bands are refused beside the field until corrected', async ({
  openApp,
}) => {
  const { code } = await copyAnalysis('PRRS-AB');
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 422);
  await openCatalogue(page);
  await openAnalysis(page, code);
  await saveOverlappingBands(page);
  await expect(getGroup(page, 'Band 2').getByRole('alert')).toContainText(
    'overlap',
  );

  await getInput(getGroup(page, 'Band 2'), 'Low').fill('0,46');
  await pressButton(page, 'Save');

  await expect(page.getByText('Analysis saved')).toBeVisible();
  const { analytes } = await getAnalysis(code);
  expect(analytes[0].bands).toMatchObject([{ high: 0.45 }, { low: 0.46 }]);
});

test('a moved analyte keeps its own edited ranges', async ({ openApp }) => {
  const { code, analytes } = await copyAnalysis('CBC');
  const [first, second, ...others] = analytes;
  const page = await openApp(TEST_LOGINS.lab);
  await openCatalogue(page);
  await openAnalysis(page, code);
  await toggleAnalyte(page, first.name);
  await toggleAnalyte(page, second.name);
  await getInput(
    getGroup(getGroup(page, first.name), 'Dog range'),
    'High',
  ).fill('9');
  await pressButton(getGroup(page, first.name), 'Move down');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(page.getByText('Analysis saved')).toBeVisible();
  first.referenceRanges[0].high = 9;
  expect((await getAnalysis(code)).analytes).toEqual([
    second,
    first,
    ...others,
  ]);
});

test('a stale save leaves a colleague’s corrected range in place', async ({
  openApp,
}) => {
  const analysis = await copyAnalysis('SCC');
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 409);
  await openCatalogue(page);
  await openAnalysis(page, analysis.code);
  await getInput(page, 'Turnaround in working days').fill('9');
  analysis.analytes[0].referenceRanges[0].high = 300;
  await updateAnalysis(analysis);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('to 300');

  await pressButton(page, 'Keep saved version');
  await getInput(page, 'Turnaround in working days').fill('9');
  await pressButton(page, 'Save');

  await expect(page.getByText('Analysis saved')).toBeVisible();
  expect(await getAnalysis(analysis.code)).toMatchObject({
    turnaroundDays: 9,
    analytes: analysis.analytes,
  });
});
