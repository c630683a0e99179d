import { baseApi } from './baseApi';
import { vLabOrder, vReportDetail } from './generated/schemas';

const amendmentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReportRevision: build.query({
      query: ({ reportId, revisionNumber }) =>
        `/reports/${reportId}/revisions/${revisionNumber}`,
      responseSchema: vReportDetail,
      providesTags: (_report, _error, { reportId }) => [
        { type: 'Report', id: reportId },
      ],
    }),
    startAmendment: build.mutation({
      query: ({ orderId, reason }) => ({
        url: `/lab/orders/${orderId}/amendment`,
        method: 'POST',
        data: { reason },
      }),
      responseSchema: vLabOrder,
      invalidatesTags: ['Order'],
    }),
    discardAmendment: build.mutation({
      query: orderId => ({
        url: `/lab/orders/${orderId}/amendment`,
        method: 'DELETE',
      }),
      responseSchema: vLabOrder,
      invalidatesTags: ['Order'],
    }),
  }),
});

export const {
  useGetReportRevisionQuery,
  useStartAmendmentMutation,
  useDiscardAmendmentMutation,
} = amendmentsApi;
