import { readConnection } from './connection';

// Files live in Cache Storage, so they survive a reload as they survive a restart.
const openCache = () => caches.open('files');

function buildUri(path) {
  const segments = path.split('/').filter(Boolean).map(encodeURIComponent);
  return [window.location.origin, 'files', ...segments].join('/');
}

/** An image element cannot read Cache Storage, so an image gets an object URL. */
async function findFile(path) {
  const uri = buildUri(path);
  const response = await caches.match(uri);
  if (!response) {
    return null;
  }
  const isImage = response.headers.get('Content-Type')?.startsWith('image/');
  return isImage ? URL.createObjectURL(await response.blob()) : uri;
}

async function saveAsDownload(path) {
  const response = await caches.match(buildUri(path));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = path.split('/').at(-1);
  link.click();
  URL.revokeObjectURL(link.href);
}

export const fileStorage = {
  async downloadFile({ url, headers, path }) {
    if (readConnection() !== 'online') {
      throw new Error(
        `Request to ${url} failed: connection is ${readConnection()}`,
      );
    }
    const response = await fetch(url, { headers });
    const { status } = response;
    if (status !== 200) {
      return { status, uri: null, errorBody: await response.text() };
    }
    const uri = buildUri(path);
    const cache = await openCache();
    await cache.put(uri, new Response(await response.blob()));
    return { status, uri: await findFile(path), errorBody: null };
  },

  findFile,

  async deletePath(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (`${request.url}/`.startsWith(`${buildUri(path)}/`)) {
        await cache.delete(request);
      }
    }
  },

  // A desktop browser has no share sheet, so sharing downloads the file too.
  shareFile: ({ path }) => saveAsDownload(path),

  async exportFile({ path }) {
    await saveAsDownload(path);
    return true;
  },
};
