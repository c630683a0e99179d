import * as v from 'valibot';

const SCHEME_PATTERN = /^zebulab:/i;
const LINK_PATTERN = /^zebulab:\/\/(\w+)\/([^/?#]+)\/?(?:[?#].*)?$/;
const ID_SCHEMA = v.pipe(v.string(), v.uuid());

export function isAppLink(url) {
  return SCHEME_PATTERN.test(url);
}

/** Returns the `{ name, params }` that `url` opens for `role`, or null if it is malformed. */
export function parseDeepLink(url, role) {
  const [, resource, id] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  if (!v.is(ID_SCHEMA, id)) {
    return null;
  }
  switch (resource) {
    case 'orders':
      return {
        name: role === 'lab' ? 'LabOrder' : 'OrderDetail',
        params: { orderId: id },
      };
    case 'reports':
      return { name: 'Report', params: { reportId: id } };
    case 'news':
      return { name: 'NewsArticle', params: { newsItemId: id } };
    default:
      return null;
  }
}
