import * as v from 'valibot';

import { buildAuthHeaders } from './apiClient';
import { baseApi } from './baseApi';
import { runInSession } from './baseQuery';
import {
  buildApiError,
  SESSION_ENDED_ERROR,
  UNREACHABLE_ERROR,
} from './errors';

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

async function loadFile({ url, path, isImmutable }, api) {
  const { fileStorage } = api.extra;

  const result = await runInSession(api, async token => {
    const uri = isImmutable && (await fileStorage.findFile(path));
    return uri
      ? { data: { path, uri } }
      : requestFile({ url, path }, token, api.extra);
  });

  // A download can finish after the end of its session has emptied the storage.
  if (result.error === SESSION_ENDED_ERROR) {
    await fileStorage.deletePath(path);
  }
  return result;
}

export const filesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFile: build.query({ queryFn: loadFile, keepUnusedDataFor: 0 }),
    downloadFile: build.mutation({ queryFn: loadFile }),
  }),
});

export const { useGetFileQuery, useDownloadFileMutation } = filesApi;
