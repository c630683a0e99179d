import {
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
} from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { isAccessDenied } from '../api/errors';
import { farmsApi } from '../api/farmsApi';
import { homeApi } from '../api/homeApi';
import { liveEventReceived } from '../api/liveEvents';
import { meApi } from '../api/meApi';
import { ordersApi } from '../api/ordersApi';
import { reportsApi } from '../api/reportsApi';
import {
  queryDataDeleted,
  selectProvidedTags,
  selectQueries,
} from './queryCache';
import { findWithdrawnReports } from './withdrawnReports';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const REPORT_KEY_PATTERN = /^getReport\("(.+)"\)$/;
const RESULT_FIELD_PATTERN = /"(flag|headline|positiveCount)":/;

const selectProfileQuery = meApi.endpoints.getProfile.select();

function matchOrderResults(orderId) {
  return (_cacheKey, json) =>
    json.includes(orderId) && RESULT_FIELD_PATTERN.test(json);
}

// Notifications and counts cover a business without naming it.
function matchBusiness(businessId) {
  return (cacheKey, json) =>
    (cacheKey + json).includes(businessId) ||
    /Notification|^getHomeSummary/.test(cacheKey);
}

/** The ID that a query's argument, or the URL of a file request, ends with. */
function getRequestedId(argument) {
  const text = typeof argument === 'string' ? argument : argument?.url;
  return text?.match(UUID_PATTERN)?.pop();
}

/** Deletes cached data and files, in memory and in storage, that the user may no longer see. */
export function createAccessMiddleware(offlineCache) {
  const { middleware, startListening } = createListenerMiddleware();

  function deleteFilesOf(identifier) {
    offlineCache.deleteFiles(path => path.includes(identifier));
  }

  /** Deletes the matching entries except that of `action`, and reloads the mounted ones. */
  function purgeEntries(action, { dispatch, getState }, matchesEntry) {
    const predicate = (cacheKey, json) =>
      cacheKey !== action.meta.arg.queryCacheKey &&
      matchesEntry(cacheKey, json);

    const storedKeys = offlineCache.findKeys(predicate);
    offlineCache.deleteEntries(storedKeys);
    storedKeys
      .flatMap(cacheKey => cacheKey.match(REPORT_KEY_PATTERN)?.[1] ?? [])
      .forEach(deleteFilesOf);

    const loadedKeys = Object.entries(selectQueries(getState()))
      .filter(([key, { data }]) => data && predicate(key, JSON.stringify(data)))
      .map(([key]) => key);
    if (loadedKeys.length > 0) {
      const tags = loadedKeys.flatMap(key =>
        selectProvidedTags(getState(), key),
      );
      dispatch(queryDataDeleted(loadedKeys));
      dispatch(baseApi.util.invalidateTags(tags));
    }
  }

  function purgeObject(action, listenerApi, id) {
    deleteFilesOf(id);
    purgeEntries(action, listenerApi, (key, json) => (key + json).includes(id));
  }

  function getPreviousQuery({ meta }, { getOriginalState }) {
    return selectQueries(getOriginalState())[meta.arg.queryCacheKey];
  }

  startListening({
    predicate: action =>
      isRejectedWithValue(action) &&
      action.meta.arg.type === 'query' &&
      isAccessDenied(action.payload),
    effect(action, listenerApi) {
      const { originalArgs, queryCacheKey } = action.meta.arg;
      const previousQuery = getPreviousQuery(action, listenerApi);
      const orderId = offlineCache.getData(queryCacheKey)?.orderId;
      offlineCache.deleteEntries([queryCacheKey]);
      if (previousQuery) {
        listenerApi.dispatch(queryDataDeleted([queryCacheKey]));
      }
      // The reload after a purge can repeat this request, and must not purge again.
      if (previousQuery?.error && isAccessDenied(previousQuery.error)) {
        return;
      }
      const id = getRequestedId(originalArgs);
      if (id) {
        purgeObject(action, listenerApi, id);
      }
      if (orderId) {
        purgeEntries(action, listenerApi, matchOrderResults(orderId));
      }
    },
  });

  startListening({
    matcher: farmsApi.endpoints.listFarms.matchFulfilled,
    effect(action, listenerApi) {
      const previousFarms =
        getPreviousQuery(action, listenerApi)?.data?.items ?? [];
      const removedIds = new Set(previousFarms.map(farm => farm.businessId));
      action.payload.items.forEach(farm => removedIds.delete(farm.businessId));
      for (const businessId of removedIds) {
        offlineCache.deleteDirectory(businessId);
        purgeEntries(action, listenerApi, matchBusiness(businessId));
      }
    },
  });

  startListening({
    matcher: isAnyOf(
      reportsApi.endpoints.listReports.matchFulfilled,
      homeApi.endpoints.getHomeSummary.matchFulfilled,
    ),
    effect(action, listenerApi) {
      const previousData = getPreviousQuery(action, listenerApi)?.data;
      const reports = previousData
        ? findWithdrawnReports(previousData, action.payload)
        : [];
      for (const { id, orderId } of reports) {
        purgeObject(action, listenerApi, id);
        purgeEntries(action, listenerApi, matchOrderResults(orderId));
      }
    },
  });

  // The saved PDF of an earlier revision does not say that it is superseded.
  startListening({
    matcher: reportsApi.endpoints.getReport.matchFulfilled,
    effect({ payload: { id, revisionNumber } }) {
      for (let number = 1; number < revisionNumber; number += 1) {
        deleteFilesOf(`/reports/${id}/${number}/`);
      }
    },
  });

  startListening({
    matcher: ordersApi.endpoints.getOrder.matchFulfilled,
    effect(action, listenerApi) {
      const { id, code, hasResultAccess } = action.payload;
      if (!hasResultAccess) {
        deleteFilesOf(code);
        purgeEntries(action, listenerApi, matchOrderResults(id));
      }
    },
  });

  // An event does not say what changed; the reloaded order shows a withdrawn share.
  startListening({
    actionCreator: liveEventReceived,
    effect({ payload: { type, orderId } }, { dispatch, getState }) {
      if (
        type === 'order_changed' &&
        selectProfileQuery(getState()).data?.role === 'vet' &&
        offlineCache.findKeys(matchOrderResults(orderId)).length > 0
      ) {
        dispatch(baseApi.util.prefetch('getOrder', orderId, { force: true }));
      }
    },
  });

  return middleware;
}
