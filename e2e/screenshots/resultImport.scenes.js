import { expect, test } from '../support';
import { pressButton } from '../support/labScreens';
import { openPlateOrder, pasteLines } from '../support/resultImport';

test('source', async ({ openApp, capture }) => {
  const { page } = await openPlateOrder(openApp, 6);
  await pressButton(page, 'Import results');
  await expect(page.getByText('One value per row')).toBeVisible();
  await capture(page);

  await pasteLines(page, ['Tube;OD;Ratio OD', '1;0,9;0,87', '2;0,1;0,05']);
  await expect(page.getByText('Which column has the results?')).toBeVisible();
  await capture(page, { name: 'question' });

  await pressButton(page, 'Start over');
  await pasteLines(page, ['1\t0.87', '2\t0.05']);
  await pressButton(page, 'Save 2 values');
  await pressButton(page, 'Import results');
  await pasteLines(page, [
    'Sample;Well;S/P',
    'Pos control;A1;1,000',
    '1;C1;0,451',
    '3;D1;0,02',
    '4;E1;OVER',
    '5;F1;1,25',
  ]);
  await expect(page.getByText('Replaces 0.87')).toBeVisible();
  await expect(page.getByText('2 values saved')).toBeHidden();
  await capture(page, { name: 'preview' });
});
