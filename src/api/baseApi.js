import { createApi } from '@reduxjs/toolkit/query/react';

import { axiosBaseQuery } from './baseQuery';
import { UNEXPECTED_ERROR } from './errors';

/** Tag ID of every list or count of a type, as in `{ type: 'Order', id: LIST_ID }`. */
export const LIST_ID = 'LIST';

export const TAG_TYPES = [
  'User',
  'Business',
  'Catalogue',
  'Order',
  'Report',
  'VetLink',
  'Notification',
  'News',
  'Passkey',
  'Staff',
];

/**
 * Each resource adds its endpoints with `injectEndpoints`, in a file of its own.
 *
 * `invalidatesTags` also applies to a failed mutation, so tags that depend only
 * on the argument refresh the object after a refusal.
 */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  onSchemaFailure: (error, { endpoint }) =>
    console.error(`${endpoint} failed ${error.schemaName}: ${error.message}`),
  catchSchemaFailure: () => UNEXPECTED_ERROR,
  endpoints: () => ({}),
});
