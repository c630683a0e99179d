import {
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
} from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { isAccessDenied } from '../api/errors';
import { farmsApi } from '../api/farmsApi';
import { filesApi } from '../api/filesApi';
import { homeApi } from '../api/homeApi';
import { liveEventReceived } from '../api/liveEvents';
import { selectProfile } from '../api/meApi';
import { ordersApi } from '../api/ordersApi';
import { reportsApi } from '../api/reportsApi';
import { vetLinksApi } from '../api/vetLinksApi';
import { purgeEntries, purgeFiles } from './cachePurge';
import { queryDataDeleted, selectQueries } from './queryCache';
import { findUnlistedReports, findWithdrawnReports } from './withdrawnReports';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const RESULT_FIELD_PATTERN = /"(flag|headline|positiveCount)":/;

const selectIsVet = state => selectProfile(state)?.role === 'vet';

function matchOrderResults(orderId) {
  return (_cacheKey, json) =>
    json.includes(orderId) && RESULT_FIELD_PATTERN.test(json);
}

function matchProvisionalResults(businessId) {
  return (_cacheKey, json) =>
    json.includes(businessId) && json.includes('"provisional":true');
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

function getCacheKey(action) {
  return action.meta.arg.queryCacheKey;
}

function getPreviousQuery(action, { getOriginalState }) {
  return selectQueries(getOriginalState())[getCacheKey(action)];
}

/** The `businessId`s of the matching items that the response of `action` has lost. */
function findLostBusinessIds(action, listenerApi, matchesItem = () => true) {
  const listBusinessIds = (items = []) =>
    items.filter(matchesItem).map(item => item.businessId);
  const previousData = getPreviousQuery(action, listenerApi)?.data;
  const businessIds = listBusinessIds(action.payload.items);
  return [...new Set(listBusinessIds(previousData?.items))].filter(
    businessId => !businessIds.includes(businessId),
  );
}

function purgeObject(id, sourceKey) {
  return dispatch => {
    dispatch(purgeFiles(path => path.includes(id)));
    dispatch(purgeEntries((key, json) => (key + json).includes(id), sourceKey));
  };
}

function purgeReports(reports, sourceKey) {
  return dispatch => {
    for (const { id, orderId } of reports) {
      dispatch(purgeObject(id, sourceKey));
      dispatch(purgeEntries(matchOrderResults(orderId), sourceKey));
    }
  };
}

function isRefusal(action) {
  return isRejectedWithValue(action) && isAccessDenied(action.payload);
}

/** Deletes cached data and files, in memory and in storage, that the user may no longer see. */
export function createAccessMiddleware(offlineCache) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: action => isRefusal(action) && action.meta.arg.type === 'query',
    effect(action, listenerApi) {
      const { dispatch } = listenerApi;
      const cacheKey = getCacheKey(action);
      const previousQuery = getPreviousQuery(action, listenerApi);
      const orderId = offlineCache.getData(cacheKey)?.orderId;
      offlineCache.deleteEntries([cacheKey]);
      if (previousQuery) {
        dispatch(queryDataDeleted([cacheKey]));
      }
      // The reload after a purge can repeat this request, and must not purge again.
      if (previousQuery?.error && isAccessDenied(previousQuery.error)) {
        return;
      }
      const id = getRequestedId(action.meta.arg.originalArgs);
      if (id) {
        dispatch(purgeObject(id, cacheKey));
      }
      if (orderId) {
        dispatch(purgeEntries(matchOrderResults(orderId), cacheKey));
      }
    },
  });

  startListening({
    matcher: filesApi.endpoints.downloadFile.matchRejected,
    effect(action, { dispatch }) {
      const id = getRequestedId(action.meta.arg.originalArgs);
      if (id && isRefusal(action)) {
        dispatch(purgeObject(id));
      }
    },
  });

  startListening({
    matcher: farmsApi.endpoints.listFarms.matchFulfilled,
    effect(action, listenerApi) {
      for (const businessId of findLostBusinessIds(action, listenerApi)) {
        offlineCache.deleteDirectory(businessId);
        listenerApi.dispatch(
          purgeEntries(matchBusiness(businessId), getCacheKey(action)),
        );
      }
    },
  });

  // Auto-share covers provisional results, and no order event follows its removal.
  startListening({
    matcher: vetLinksApi.endpoints.listVetLinks.matchFulfilled,
    effect(action, listenerApi) {
      const { dispatch, getState } = listenerApi;
      if (selectIsVet(getState())) {
        findLostBusinessIds(
          action,
          listenerApi,
          link => link.autoShare,
        ).forEach(businessId =>
          dispatch(purgeEntries(matchProvisionalResults(businessId))),
        );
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
      if (previousData) {
        const reports = findWithdrawnReports(previousData, action.payload);
        listenerApi.dispatch(purgeReports(reports, getCacheKey(action)));
      }
    },
  });

  // A report that was opened from a notification or a search was in no saved list.
  startListening({
    matcher: reportsApi.endpoints.listReports.matchFulfilled,
    effect(action, { dispatch, getState }) {
      if (selectIsVet(getState())) {
        const savedReports = offlineCache
          .findKeys(cacheKey => cacheKey.startsWith('getReport('))
          .map(cacheKey => offlineCache.getData(cacheKey));
        const reports = findUnlistedReports(
          savedReports,
          action.meta.arg.originalArgs,
          action.payload,
        );
        dispatch(purgeReports(reports, getCacheKey(action)));
      }
    },
  });

  // The saved PDF of an earlier revision does not say that it is superseded.
  startListening({
    matcher: reportsApi.endpoints.getReport.matchFulfilled,
    effect({ payload: { id, revisionNumber } }, { dispatch }) {
      for (let number = 1; number < revisionNumber; number += 1) {
        dispatch(
          purgeFiles(path => path.includes(`/reports/${id}/${number}/`)),
        );
      }
    },
  });

  startListening({
    matcher: ordersApi.endpoints.getOrder.matchFulfilled,
    effect(action, { dispatch }) {
      const { id, code, hasResultAccess } = action.payload;
      if (!hasResultAccess) {
        // The order's labels hold no results, and are outside `/reports/`.
        dispatch(
          purgeFiles(path => path.includes('/reports/') && path.includes(code)),
        );
        dispatch(purgeEntries(matchOrderResults(id), getCacheKey(action)));
      }
    },
  });

  // An event does not say what changed; the reloaded order shows a withdrawn share.
  startListening({
    actionCreator: liveEventReceived,
    effect({ payload: { type, orderId } }, { dispatch, getState }) {
      if (
        type === 'order_changed' &&
        selectIsVet(getState()) &&
        offlineCache.findKeys(matchOrderResults(orderId)).length > 0
      ) {
        dispatch(baseApi.util.prefetch('getOrder', orderId, { force: true }));
      }
    },
  });

  return middleware;
}
