import * as v from 'valibot';

import { buildAuthHeaders } from './apiClient';
import { baseApi } from './baseApi';
import { runInSession } from './baseQuery';
import { buildApiError, UNREACHABLE_ERROR } from './errors';

const errorBodySchema = v.fallback(v.pipe(v.string(), v.parseJson()), null);

async function requestFile({ url, path }, token, { config, fileStorage }) {
  try {
    const { status, uri, errorBody } = await fileStorage.downloadFile({
      url: config.apiUrl + url,
      headers: buildAuthHeaders(token),
      path,
    });
    if (status === 200) {
      return { data: { path, uri } };
    }
    const data = v.parse(errorBodySchema, errorBody);
    return { error: buildApiError({ status, data }) };
  } catch {
    return { error: UNREACHABLE_ERROR };
  }
}

async function findOrRequestFile(request, token, extra) {
  const { path, isImmutable } = request;
  const uri = isImmutable && (await extra.fileStorage.findFile(path));
  return uri ? { data: { path, uri } } : requestFile(request, token, extra);
}

async function loadFile(request, api) {
  const result = await runInSession(api, token => {
    const download = () => findOrRequestFile(request, token, api.extra);
    const { offlineCache } = api.extra;
    return offlineCache.runDownload(request.path, download);
  });
  // The file was deleted during its download, so the server decides on access again.
  return result.isDeleted ? loadFile(request, api) : result;
}

export const filesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFile: build.query({ queryFn: loadFile, keepUnusedDataFor: 0 }),
    downloadFile: build.mutation({ queryFn: loadFile }),
  }),
});

export const { useGetFileQuery, useDownloadFileMutation } = filesApi;
