import {
  blockLiveEvents,
  createClient,
  createOrder,
  expect,
  setOffline,
  signIn,
  test,
  TEST_LOGINS,
} from '../support';
import { openStaff, openTab } from '../support/accountScreens';
import { openPublishScreen } from '../support/attachments';
import { openAnalysis, openCatalogue } from '../support/catalogueScreens';
import {
  openFirstAnalysis,
  openLabOrder,
  pressButton,
} from '../support/labScreens';
import {
  respondWithEmptyList,
  restartWithoutCache,
} from '../support/labStates';
import { openNewsAdmin } from '../support/news';
import {
  captureFailedRefresh,
  captureOffline,
  interceptRequests,
  replaceResponse,
} from '../support/requestStates';
import { pasteLines } from '../support/resultImport';
import { fillSearch } from '../support/search';

const EMPTY_WORK_COUNTS = {
  expected: 0,
  testing: 0,
  readyToPublish: 0,
  amending: 0,
  overdue: 0,
};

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

/** Captures the loading and error states of the screen that `openScreen` opens, then loads it. */
async function captureLoadStates(
  page,
  capture,
  { name, pathPrefix, openScreen },
) {
  const captureRequestStates = await interceptRequests(page, pathPrefix);
  await openScreen();
  await captureRequestStates(capture, name);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

/** Like `captureLoadStates`, then the content after a failed refresh and while offline. */
async function captureStates(page, capture, screen) {
  await captureLoadStates(page, capture, screen);
  // A browser cannot load the content's fonts once it is offline.
  await page.evaluate(() => globalThis.document.fonts.ready);
  await captureFailedRefresh(page, capture, screen.name);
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
    async beforeLoad(newPage) {
      await respondWithEmptyList(newPage, '/lab/worklist');
      await replaceResponse(newPage, '**/lab/work-counts', EMPTY_WORK_COUNTS);
    },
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

test('by analysis', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await openTab(page, 'Worklist');
  await captureStates(page, capture, {
    name: 'by analysis',
    pathPrefix: '/lab/worklist/analyses',
    openScreen: () => pressButton(page, 'Show by analysis'),
  });
  await captureStates(page, capture, {
    name: 'orders waiting',
    pathPrefix: '/lab/worklist',
    openScreen: () => openFirstAnalysis(page),
  });
});

test('nothing waiting', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab, {
    beforeLoad: newPage => respondWithEmptyList(newPage, '/lab/worklist'),
  });
  const emptyTitle = page.getByText('Nothing to test').last();
  await openTab(page, 'Worklist');
  await pressButton(page, 'Show by analysis');
  await openFirstAnalysis(page);
  await expect(emptyTitle).toBeVisible();
  await capture(page, { name: 'orders waiting empty' });

  await replaceResponse(page, '**/lab/worklist/analyses', { analyses: [] });
  await pressButton(page, 'Back');
  await pressButton(page, 'Show by order');
  await pressButton(page, 'Show by analysis');
  await expect(emptyTitle).toBeVisible();
  await capture(page, { name: 'by analysis empty' });
});

test('search', async ({ openApp, capture }) => {
  const page = await openLabApp(openApp);
  await pressButton(page, 'Search orders');
  await captureLoadStates(page, capture, {
    name: 'search',
    pathPrefix: '/search',
    openScreen: () => fillSearch(page, 'orders', 'Zanzibar'),
  });
  await expect(page.getByText('No orders match')).toBeVisible();
  await capture(page, { name: 'search no match' });

  await setOffline(page, true);
  await fillSearch(page, 'orders', 'Daisy');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await capture(page, { name: 'search offline' });
});

// Publish has loaded the preview, so this screen has no loading or error state.
test('report preview', async ({ openApp, capture }) => {
  const { labPage: page } = await openPublishScreen(openApp);
  await page.getByRole('button', { name: /^Preview report/ }).click();
  await expect(page.getByRole('button', { name: 'View PDF' })).toBeVisible();
  await captureFailedRefresh(page, capture, 'report preview');
  await captureOffline(page, capture, 'report preview');
});

test('news', async ({ openApp, capture }) => {
  const page = await openNewsAdmin(openApp, { beforeLoad: blockLiveEvents });
  const card = page.getByRole('button', { name: /^Packing/ });
  await expect(card).toBeVisible();
  await captureFailedRefresh(page, capture, 'news');
  await captureOffline(page, capture, 'news');
  await captureLoadStates(page, capture, {
    name: 'news editor',
    pathPrefix: '/lab/news/',
    openScreen: () => card.click(),
  });
});

test('only account', async ({ openApp, capture }) => {
  const { user } = await signIn(TEST_LOGINS.lab);
  const page = await openApp(TEST_LOGINS.lab);
  await replaceResponse(page, /\/lab\/staff/, {
    items: [{ ...user, active: true }],
    nextCursor: null,
  });
  await openStaff(page);
  await expect(page.getByText(/only active account/)).toBeVisible();
  await capture(page);
});
