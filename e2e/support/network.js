import { expectRequestFailure } from './pageErrors';

async function routeApi(page, pathPrefix, handler) {
  const matchesUrl = url => url.pathname.startsWith(`/api${pathPrefix}`);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

/** Runs in the page. The app's timeout would fail a held request during a slow capture. */
function disableRequestTimeout() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** Keeps API requests under `pathPrefix` pending. Returns a function that releases them. */
export async function holdRequests(page, pathPrefix = '/') {
  await page.addInitScript(disableRequestTimeout);
  await page.evaluate(disableRequestTimeout);
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await routeApi(page, pathPrefix, route =>
    release.then(() => route.fallback()),
  );
  return releaseRequests;
}

/** Makes the API under `pathPrefix` unreachable. Returns a function that restores it. */
export function blockRequests(page, pathPrefix = '/') {
  expectRequestFailure(page, 'network');
  return routeApi(page, pathPrefix, route => route.abort('connectionrefused'));
}

/** Leaves the WebSocket unanswered, so that screens keep stale data. Call it in `beforeLoad`. */
export function blockLiveEvents(page) {
  return page.routeWebSocket('**/api/events', () => {});
}

/** Switches airplane mode: requests fail and the network monitor reports offline. */
export function setOffline(page, isOffline) {
  expectRequestFailure(page, 'network');
  return page.context().setOffline(isOffline);
}
