import { baseApi } from './baseApi';
import { vLabOrder, vReportDetail } from './generated/schemas';

// The server renders the PDF before it responds.
const PUBLICATION_TIMEOUT_MS = 60 * 1000;

const publicationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReportPreview: build.query({
      query: orderId => `/lab/orders/${orderId}/preview`,
      responseSchema: vReportDetail,
      providesTags: (_report, _error, id) => [{ type: 'Order', id }],
      // Results change between visits, and an outdated finding must not appear.
      keepUnusedDataFor: 0,
    }),
    saveComments: build.mutation({
      query: ({ orderId, comments }) => ({
        url: `/lab/orders/${orderId}/comments`,
        method: 'PUT',
        data: { comments },
      }),
      // The preview of an amendment lists the comments among its changes.
      invalidatesTags: (_data, error, { orderId, isAmendment }) =>
        isAmendment || error?.status === 409
          ? [{ type: 'Order', id: orderId }]
          : [],
      // Patches the cache, so that an autosave does not reload every sample.
      async onQueryStarted(
        { orderId, comments },
        { dispatch, queryFulfilled },
      ) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) {
          return;
        }
        for (const endpointName of ['getLabOrder', 'getReportPreview']) {
          dispatch(
            baseApi.util.updateQueryData(endpointName, orderId, cached => {
              cached.comments = comments;
            }),
          );
        }
      },
    }),
    publishReport: build.mutation({
      query: orderId => ({
        url: `/lab/orders/${orderId}/publish`,
        method: 'POST',
        timeout: PUBLICATION_TIMEOUT_MS,
      }),
      responseSchema: vLabOrder,
      invalidatesTags: ['Order', 'Report'],
    }),
  }),
});

export const {
  useGetReportPreviewQuery,
  useSaveCommentsMutation,
  usePublishReportMutation,
} = publicationApi;
