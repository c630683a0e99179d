import { baseApi, LIST_ID } from './baseApi';
import { vPageVetShare } from './generated/schemas';
import { buildWholeListQuery } from './pagination';

const reportSharesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listShares: build.query({
      ...buildWholeListQuery(reportId => ({
        url: `/reports/${reportId}/shares`,
      })),
      responseSchema: vPageVetShare,
      providesTags: (_page, _error, reportId) => [
        { type: 'Report', id: reportId },
        { type: 'VetLink', id: LIST_ID },
      ],
    }),
    setShare: build.mutation({
      query: ({ reportId, ...data }) => ({
        url: `/reports/${reportId}/shares`,
        method: 'PUT',
        data,
      }),
      // The cache changes after the response, so a switch never shows access that was not saved.
      async onQueryStarted(
        { reportId, vetUserId, isShared },
        { dispatch, queryFulfilled },
      ) {
        try {
          await queryFulfilled;
        } catch {
          return;
        }
        dispatch(
          reportSharesApi.util.updateQueryData('listShares', reportId, page => {
            const share = page.items.find(item => item.vetUserId === vetUserId);
            if (share) {
              share.isShared = isShared;
            }
          }),
        );
      },
      invalidatesTags: (_data, _error, { reportId }) => [
        { type: 'Report', id: reportId },
      ],
    }),
  }),
});

export const { useListSharesQuery, useSetShareMutation } = reportSharesApi;
