import { TOKEN_KEY } from '../../dev/preview/services/tokenStore';
import { replaceResponse } from './requestStates';

export function respondWithEmptyList(page, path) {
  return replaceResponse(page, url => url.pathname === `/api${path}`, {
    items: [],
    nextCursor: null,
  });
}

/** Restarts the app without its saved queries. */
export async function restartWithoutCache(page) {
  await page.addInitScript(tokenKey => {
    const token = localStorage.getItem(tokenKey);
    localStorage.clear();
    localStorage.setItem(tokenKey, token);
  }, TOKEN_KEY);
  await page.reload();
}
