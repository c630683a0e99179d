import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  signIn,
  test,
  TEST_LOGINS,
} from '../support';
import {
  createStaffMember,
  openStaff,
  openTab,
} from '../support/accountScreens';
import {
  copyAnalysis,
  openAnalysis,
  openCatalogue,
  updateAnalysis,
} from '../support/catalogueScreens';
import { lookUpCode, openLabOrder, pressButton } from '../support/labScreens';
import { replaceResponse } from '../support/requestStates';
import { pasteLines } from '../support/resultImport';

const PERSON_NAME =
  'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';
const BUSINESS_NAME =
  'Northumberland and Borders Pedigree Livestock Partnership Co';
const FARM_NAME =
  'Llanfairpwllgwyngyll Upper Valley Heifer Rearing Unit Number';
const ANIMAL_REF =
  'Glenmuir Highland Princess Rosalind the Third UK123456700388';
const ANALYSIS_NAME =
  'Mycobacterium avium paratuberculosis antibodies (milk ELISA)';

async function createLongOrder() {
  const client = await createClient({
    displayName: PERSON_NAME,
    businessName: BUSINESS_NAME,
    farm: { name: FARM_NAME },
  });
  return createOrder(client, {
    status: 'in_progress',
    samples: buildSamples(2, { animalRef: ANIMAL_REF }),
  });
}

test('order', async ({ openApp, capture }) => {
  const order = await createLongOrder();
  const page = await openApp(TEST_LOGINS.lab);
  await lookUpCode(page, order.samples[0].code);
  await expect(page.getByText('Undo receipt')).toBeVisible();
  await capture(page, { name: 'receive' });

  await page.getByRole('button', { name: FARM_NAME }).click();
  await expect(page.getByText('Ordered by')).toBeVisible();
  await capture(page, { name: 'order' });

  await pressButton(page, 'Enter as a list');
  await expect(page.getByText('0 of 2 saved')).toBeVisible();
  await capture(page, { name: 'list' });

  await pressButton(page, 'Back');
  await pressButton(page, 'Enter results');
  await expect(page.getByText('0 of 1 saved')).toBeVisible();
  await capture(page, { name: 'results' });
});

test('import', async ({ openApp, capture }) => {
  const order = await createLongOrder();
  const page = await openApp(TEST_LOGINS.lab);
  await openLabOrder(page, order);
  await pressButton(page, 'Import results');
  await pasteLines(page, ['1\t0.87', `2\t${ANALYSIS_NAME}`]);
  await expect(page.getByText('Save 1 value')).toBeVisible();
  await capture(page);
});

test('home', async ({ openApp, capture }) => {
  const { email } = await createStaffMember(PERSON_NAME);
  const { api } = await signIn(email);
  const worklist = await api.get('/lab/worklist?stage=testing');
  Object.assign(worklist.items[0], {
    businessName: BUSINESS_NAME,
    farmName: FARM_NAME,
    analyses: [{ code: 'MAP', name: ANALYSIS_NAME }],
  });
  const page = await openApp(email, {
    beforeLoad: newPage =>
      replaceResponse(newPage, /lab\/worklist\?/, worklist),
  });
  await expect(page.getByText(FARM_NAME)).toBeVisible();
  await capture(page);

  await openTab(page, 'Worklist');
  await expect(page.getByRole('heading', { name: 'Worklist' })).toBeVisible();
  await capture(page, { name: 'worklist' });

  await openStaff(page);
  const card = page.getByRole('group', { name: PERSON_NAME }).first();
  await card.scrollIntoViewIfNeeded();
  await capture(page, { name: 'staff' });
});

test('deactivate', async ({ openApp, capture }) => {
  const { email } = await createStaffMember(PERSON_NAME);
  const page = await openApp(TEST_LOGINS.lab);
  await openStaff(page);
  await pressButton(
    page.getByRole('group').filter({ hasText: email }),
    'Deactivate',
  );
  await expect(page.getByText('Deactivate account')).toBeVisible();
  await capture(page);
});

test('catalogue', async ({ openApp, capture }) => {
  const analysis = await copyAnalysis('PRRS-AB');
  analysis.analytes[0].name = ANALYSIS_NAME;
  await updateAnalysis({ ...analysis, name: ANALYSIS_NAME });
  const page = await openApp(TEST_LOGINS.lab);
  await openCatalogue(page);
  await page.getByRole('searchbox').fill('antibodies milk');
  await expect(page.getByText(ANALYSIS_NAME)).toBeVisible();
  await capture(page);

  await openAnalysis(page, analysis.code);
  await expect(page.getByRole('group', { name: ANALYSIS_NAME })).toBeVisible();
  await capture(page, { name: 'analysis', height: 1700 });
});
