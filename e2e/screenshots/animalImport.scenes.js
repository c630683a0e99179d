import { createClient, expect, test } from '../support';
import { fillSamples, pressButton } from '../support/newOrder';
import { pasteLines } from '../support/resultImport';

const PASTES = {
  'reader-file': [
    'EID,VID,Date,Note',
    '982 000123456789,0042,15/10/2026,',
    '9.82E+14,0043,15/10/2026,lame',
    '040000012345678,0044,15/10/2026,',
    '982000123456789,0042,15/10/2026,',
  ],
  question: ['House 3, pen 1', 'House 3, pen 2'],
  'too-many': Array.from(
    { length: 200 },
    (_, index) => `UK 123456 ${700001 + index}`,
  ),
  unreadable: ['0042', 'Bl\ufffdklocka'],
};

test('sheets', async ({ openApp, capture }) => {
  const client = await createClient({ farm: { species: ['cattle'] } });
  const page = await openApp(client.email);
  await fillSamples(page, ['UK 123456 700002']);
  for (const [name, lines] of Object.entries(PASTES)) {
    await pasteLines(page, lines);
    await expect(page.getByText('Check the list')).toBeVisible();
    await capture(page, { name });
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Close' })
      .click();
  }

  await pressButton(page, 'Range');
  await page.getByLabel('Name (optional)').fill('House 3');
  await page.getByLabel('Last number').fill('60');
  await capture(page, { name: 'range' });
});
