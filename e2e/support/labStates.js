import { expect } from '@playwright/test';
import { pressButton } from './labScreens';
import { blockRequests, holdRequests, setOffline } from './network';

export function respondWithEmptyList(page, path) {
  return page.route(
    url => url.pathname === `/api${path}`,
    async route =>
      route.fulfill({
        response: await route.fetch(),
        json: { items: [], nextCursor: null },
      }),
  );
}

/**
 * Captures `<name>-loading` and `<name>-error` of the screen that `openScreen`
 * opens and that reads `pathPrefix`, then loads it. Needs `blockLiveEvents`.
 */
export async function captureLoadStates(
  page,
  capture,
  { name, pathPrefix, openScreen },
) {
  const restoreRequests = await blockRequests(page, pathPrefix);
  const releaseRequests = await holdRequests(page, pathPrefix);
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  await openScreen();
  await expect(skeleton).toBeVisible();
  await capture(page, { name: `${name}-loading` });

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, { name: `${name}-error` });

  await restoreRequests();
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await expect(skeleton).toBeHidden();
}

/** Captures the current screen as `<name>-offline`, then reconnects. */
export async function captureOffline(page, capture, name) {
  const banner = page.getByRole('alert').filter({ hasText: 'Offline' });
  await setOffline(page, true);
  await expect(banner).toBeVisible();
  await capture(page, { name: `${name}-offline` });
  await setOffline(page, false);
  await expect(banner).toBeHidden();
}
