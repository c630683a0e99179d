import { TOKEN_KEY } from '../../dev/preview/services/tokenStore';
import {
  blockLiveEvents,
  createClient,
  createOrder,
  expect,
  test,
  TEST_LOGINS,
} from '../support';
import { openStaff, openTab } from '../support/accountScreens';
import { openAnalysis, openCatalogue } from '../support/catalogueScreens';
import { openLabOrder, pressButton } from '../support/labScreens';
import {
  captureLoadStates,
  captureOffline,
  respondWithEmptyList,
} from '../support/labStates';
import { pasteLines } from '../support/resultImport';

const openLabApp = openApp =>
  openApp(TEST_LOGINS.lab, { beforeLoad: blockLiveEvents });

async function openReceivedOrder(openApp) {
  const order = await createOrder(await createClient(), {
    status: 'in_progress',
  });
  const page = await openLabApp(openApp);
  await openLabOrder(page, order);
  return page;
}

/** Restarts the app without its saved queries. */
async function restartWithoutCache(page) {
  await page.addInitScript(tokenKey => {
    const token = localStorage.getItem(tokenKey);
    localStorage.clear();
    localStorage.setItem(tokenKey, token);
  }, TOKEN_KEY);
  await page.reload();
}

/** Captures the loading, error and offline states of a screen. */
async function captureStates(page, capture, screen) {
  await captureLoadStates(page, capture, screen);
  await captureOffline(page, capture, screen.name);
}

test('home', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await captureStates(page, capture, {
    name: 'home',
    pathPrefix: '/lab/work-counts',
    openScreen: () => restartWithoutCache(page),
  });
});

test('empty worklist', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab, {
    beforeLoad: newPage => respondWithEmptyList(newPage, '/lab/worklist'),
  });
  await expect(page.getByText('Nothing to test')).toBeVisible();
  await capture(page, { name: 'home-empty' });

  await page.getByRole('button', { name: /^Expected, \d+/ }).click();
  await expect(page.getByText('No orders on their way')).toBeVisible();
  await capture(page, { name: 'worklist-empty' });
});

test('worklist', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await openTab(page, 'Worklist');
  await captureStates(page, capture, {
    name: 'worklist',
    pathPrefix: '/lab/worklist',
    openScreen: () => pressButton(page, 'Expected'),
  });
});

test('order', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await captureStates(page, capture, {
    name: 'order',
    pathPrefix: '/lab/orders',
    openScreen: () => page.getByRole('button', { name: /ZL-/ }).first().click(),
  });
});

test('results', async ({ openApp, capture }) => {
  const page = await openReceivedOrder(openApp);
  await captureStates(page, capture, {
    name: 'results',
    pathPrefix: '/lab/samples',
    openScreen: () => pressButton(page, 'Enter results'),
  });
});

test('list', async ({ openApp, capture }) => {
  const page = await openReceivedOrder(openApp);
  await captureStates(page, capture, {
    name: 'list',
    pathPrefix: '/lab/orders',
    openScreen: () => pressButton(page, 'Enter as a list'),
  });
});

test('import', async ({ openApp, capture }) => {
  const page = await openReceivedOrder(openApp);
  await pressButton(page, 'Import results');
  await captureStates(page, capture, {
    name: 'import',
    pathPrefix: '/lab/orders',
    openScreen: () => pasteLines(page, ['1\t0.87', '2\t0.05']),
  });
});

test('catalogue', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await captureStates(page, capture, {
    name: 'catalogue',
    pathPrefix: '/catalogue',
    openScreen: () => restartWithoutCache(page).then(() => openCatalogue(page)),
  });
});

test('analysis', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await openCatalogue(page);
  await captureStates(page, capture, {
    name: 'analysis',
    pathPrefix: '/lab/catalogue',
    openScreen: () => openAnalysis(page, 'PRRS-AB'),
  });
});

test('staff', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await captureStates(page, capture, {
    name: 'staff',
    pathPrefix: '/lab/staff',
    openScreen: () => openStaff(page),
  });
});
