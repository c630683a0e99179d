import { expect, expectRequestFailure, test, TEST_LOGINS } from '../support';
import {
  getGroup,
  openAnalysis,
  openCatalogue,
  saveOverlappingBands,
} from '../support/catalogueScreens';
import { respondWithEmptyList } from '../support/labStates';
import { pressButton } from '../support/labScreens';

test('list', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 422);
  await openCatalogue(page);
  await expect(page.getByText('BVD antibodies (ELISA)')).toBeVisible();
  await capture(page);

  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No analysis matches')).toBeVisible();
  await capture(page, { name: 'no match' });

  await openAnalysis(page, 'PRRS-AB');
  await expect(getGroup(page, 'S/P ratio')).toBeVisible();
  await capture(page, { name: 'analysis', height: 1700 });

  await saveOverlappingBands(page);
  await getGroup(page, 'Band 2').getByRole('alert').scrollIntoViewIfNeeded();
  await capture(page, { name: 'overlapping bands', height: 1700 });
});

test('new lab', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab, {
    beforeLoad: newPage => respondWithEmptyList(newPage, '/catalogue'),
  });
  await expect(page.getByText('Start with your catalogue')).toBeVisible();
  await capture(page, { name: 'new lab home' });

  await openCatalogue(page);
  await expect(page.getByText('No analyses yet')).toBeVisible();
  await capture(page);

  await pressButton(page, 'Add analysis');
  await pressButton(page, 'Choice');
  await pressButton(page, 'Add option');
  await pressButton(page, 'Save');
  await expect(page.getByText('Choose or add a category.')).toBeVisible();
  await capture(page, { name: 'incomplete analysis', height: 2100 });
});
