import { baseApi } from './baseApi';
import { vBusinessSummary, vPageBusinessSummary } from './generated/schemas';
import { meApi } from './meApi';
import { buildWholeListQuery } from './pagination';

const businessesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBusinesses: build.query({
      ...buildWholeListQuery('/businesses'),
      responseSchema: vPageBusinessSummary,
      providesTags: ['Business'],
    }),
    registerBusiness: build.mutation({
      query: data => ({ url: '/businesses', method: 'POST', data }),
      responseSchema: vBusinessSummary,
      // After a lost response the retry is refused, and the reloaded user has the business.
      invalidatesTags: ['User', 'Business'],
      // Opens Home without waiting for the user to reload.
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const { data: business } = await queryFulfilled.catch(() => ({}));
        if (business) {
          dispatch(
            meApi.util.updateQueryData('getProfile', undefined, user => {
              user.business = { id: business.id, name: business.name };
            }),
          );
        }
      },
    }),
    updateBusiness: build.mutation({
      query: ({ businessId, ...data }) => ({
        url: `/businesses/${businessId}`,
        method: 'PUT',
        data,
      }),
      responseSchema: vBusinessSummary,
      invalidatesTags: ['User', 'Business', 'Order', 'Report'],
    }),
  }),
});

export const {
  useListBusinessesQuery,
  useRegisterBusinessMutation,
  useUpdateBusinessMutation,
} = businessesApi;
