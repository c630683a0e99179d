import { useDownloadFileMutation, useGetFileQuery } from '../api/filesApi';
import { useAuth } from '../context/AuthContext';

/**
 * @typedef {object} FileRequest
 * @property {string} url API route, such as `/reports/1/pdf`.
 * @property {string} path Location within the user's directory, ending in the file name.
 * @property {string} [title] Replaces the document viewer's title.
 * @property {boolean} [isImmutable] Reuses a stored copy; `path` must then identify the revision.
 */

function scopeToUser(request, user) {
  return { ...request, path: `${user.id}/${request.path}` };
}

/**
 * Downloads a file on mount. Returns a query for `QueryView`, whose data is the
 * `{ path, uri }` that `fileStorage` and `PdfView` take.
 *
 * @param {FileRequest} request
 */
export function useFileQuery(request) {
  const { user } = useAuth();
  return useGetFileQuery(scopeToUser(request, user));
}

/**
 * Downloads a file on demand. Returns a mutation for `useMutationRunner`, whose
 * argument is a `FileRequest` and whose data is `{ path, uri }`.
 */
export function useFileDownload() {
  const { user } = useAuth();
  const [downloadFile, state] = useDownloadFileMutation();
  return [request => downloadFile(scopeToUser(request, user)), state];
}
