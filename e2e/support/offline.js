import { CONNECTION_KEY } from '../../dev/preview/services/connection';

/** Restarts the app with the preview's connection switch set. A browser that is offline cannot load the app. */
export async function restartApp(page, connection) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [CONNECTION_KEY, connection],
  );
  await page.goto('/');
}

/** Returns the keys and values of the key-value store, and the URLs of the stored files, as one text. */
export function readStorage(page) {
  return page.evaluate(async () => {
    const files = await (await window.caches.open('files')).keys();
    return [
      ...Object.entries(localStorage).flat(),
      ...files.map(file => file.url),
    ].join('\n');
  });
}
