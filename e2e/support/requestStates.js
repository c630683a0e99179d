import { expect } from '@playwright/test';
import { blockRequests, holdRequests, setOffline } from './network';

/**
 * Intercepts the requests under `pathPrefix`. Call the returned function once a
 * screen has sent one: it captures the loading and error states, then retries.
 */
export async function interceptRequests(page, pathPrefix) {
  const restoreApi = await blockRequests(page, pathPrefix);
  const releaseRequests = await holdRequests(page, pathPrefix);
  return async function captureRequestStates(capture, name) {
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture(page, { name: `${name} loading` });
    releaseRequests();
    await expect(page.getByText(/^Check your connection/).last()).toBeVisible();
    await capture(page, { name: `${name} error` });
    await restoreApi();
    await page.getByRole('button', { name: 'Retry' }).last().click();
  };
}

export async function captureOffline(page, capture, name) {
  const banner = page.getByRole('alert').filter({ hasText: /^Offline/ });
  await setOffline(page, true);
  await expect(banner.first()).toBeVisible();
  await capture(page, { name: `${name} offline` });
  await setOffline(page, false);
  await expect(banner).toHaveCount(0);
}

/** Captures the current screen after a refresh has failed, then retries. */
export async function captureFailedRefresh(page, capture, name) {
  const banner = page.getByRole('alert').filter({ hasText: /^Could not/ });
  const restoreApi = await blockRequests(page);
  // Reconnecting refetches every mounted query.
  await setOffline(page, true);
  await setOffline(page, false);
  await expect(banner.last()).toBeVisible();
  await capture(page, { name: `${name} refresh failed` });
  await restoreApi();
  await banner.last().getByRole('button', { name: 'Retry' }).click();
  await expect(banner).toHaveCount(0);
}

/** Captures a busy control while the request that `startAction` sends under `pathPrefix` is pending. */
export async function captureInFlight(
  page,
  capture,
  { name, pathPrefix, startAction },
) {
  const releaseRequests = await holdRequests(page, pathPrefix);
  await startAction();
  await expect(page.locator('[aria-busy="true"]').last()).toBeVisible();
  await capture(page, { name });
  releaseRequests();
}

/** Answers each later request of `urlPattern` with bytes that no viewer can decode. */
export function corruptResponse(page, urlPattern) {
  return page.route(urlPattern, async route =>
    route.fulfill({ response: await route.fetch(), body: 'corrupt' }),
  );
}

/** Replaces the body of each later response of `urlPattern`. */
export function replaceResponse(page, urlPattern, json) {
  return page.route(urlPattern, async route =>
    route.fulfill({ response: await route.fetch(), json }),
  );
}
