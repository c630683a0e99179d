import { baseApi } from '../api/baseApi';
import {
  queryDataDeleted,
  selectProvidedTags,
  selectQueries,
} from './queryCache';

const REPORT_KEY_PATTERN = /^getReport\("(.+)"\)$/;

/** Thunk that deletes the data of the matching queries, and requests the mounted ones again. */
function reloadQueries(matchesQuery) {
  return (dispatch, getState) => {
    const entries = Object.entries(selectQueries(getState())).filter(
      ([cacheKey, query]) => query.data && matchesQuery(cacheKey, query),
    );
    if (entries.length === 0) {
      return;
    }
    dispatch(queryDataDeleted(entries.map(([cacheKey]) => cacheKey)));

    const tags = [];
    for (const [cacheKey, { endpointName, originalArgs }] of entries) {
      const providedTags = selectProvidedTags(getState(), cacheKey);
      tags.push(...providedTags);
      if (providedTags.length === 0) {
        dispatch(
          baseApi.util.prefetch(endpointName, originalArgs, { force: true }),
        );
      }
    }
    dispatch(baseApi.util.invalidateTags(tags));
  };
}

/**
 * Thunk that deletes the matching files. An open viewer requests its file again.
 *
 * @param {(path: string) => boolean} matchesPath
 */
export function purgeFiles(matchesPath) {
  return (dispatch, _getState, { offlineCache }) => {
    offlineCache.deleteFiles(matchesPath);
    dispatch(
      reloadQueries(
        (_cacheKey, { endpointName, data }) =>
          endpointName === 'getFile' && matchesPath(data.path),
      ),
    );
  };
}

function deleteEntries(matchesEntry) {
  return (dispatch, _getState, { offlineCache }) => {
    const storedKeys = offlineCache.findKeys(matchesEntry);
    offlineCache.deleteEntries(storedKeys);
    storedKeys
      .flatMap(cacheKey => cacheKey.match(REPORT_KEY_PATTERN)?.[1] ?? [])
      .forEach(reportId =>
        dispatch(purgeFiles(path => path.includes(reportId))),
      );
    dispatch(
      reloadQueries((cacheKey, { data }) =>
        matchesEntry(cacheKey, JSON.stringify(data)),
      ),
    );
  };
}

/**
 * Thunk that deletes the matching responses from memory and storage, and the
 * files of the reports among them.
 *
 * @param {(cacheKey: string, json: string) => boolean} matchesEntry
 * @param {string} [sourceKey] The query that reported the loss of access, which is left alone.
 */
export function purgeEntries(matchesEntry, sourceKey) {
  const matchesOtherEntry = (cacheKey, json) =>
    cacheKey !== sourceKey && matchesEntry(cacheKey, json);

  // The server may have answered a running request before access was lost.
  async function purgeLateResponse(request, dispatch) {
    await request;
    dispatch(
      deleteEntries(
        (cacheKey, json) =>
          cacheKey === request.queryCacheKey &&
          matchesOtherEntry(cacheKey, json),
      ),
    );
  }

  return dispatch => {
    const runningRequests = dispatch(baseApi.util.getRunningQueriesThunk());
    runningRequests.forEach(request => purgeLateResponse(request, dispatch));
    dispatch(deleteEntries(matchesOtherEntry));
  };
}
