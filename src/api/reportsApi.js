import { baseApi, LIST_ID } from './baseApi';
import { vPageReportSummary, vReportDetail } from './generated/schemas';
import { buildPagedQuery } from './pagination';

export const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listReports: build.infiniteQuery({
      ...buildPagedQuery('/reports'),
      responseSchema: vPageReportSummary,
      providesTags: [{ type: 'Report', id: LIST_ID }],
    }),
    getReport: build.query({
      query: reportId => `/reports/${reportId}`,
      responseSchema: vReportDetail,
      providesTags: (_report, _error, id) => [{ type: 'Report', id }],
    }),
  }),
});

export const { useListReportsInfiniteQuery, useGetReportQuery } = reportsApi;

/**
 * The PDF of a published revision never changes; a draft's is rendered on each request.
 *
 * @param {object} report A `ReportDetail`.
 * @returns {import('../hooks/useFileDownload').FileRequest}
 */
export function buildReportPdfRequest(report) {
  const { id, businessId, orderId, orderCode, revisionNumber } = report;
  if (report.status === 'draft') {
    return {
      url: `/lab/orders/${orderId}/preview/pdf`,
      path: `previews/${orderCode}-draft.pdf`,
    };
  }
  if (report.isSuperseded) {
    return {
      title: `Revision ${revisionNumber} (superseded)`,
      url: `/reports/${id}/revisions/${revisionNumber}/pdf`,
      path: `${businessId}/reports/${id}/superseded/${orderCode}-revision-${revisionNumber}-superseded.pdf`,
      isImmutable: true,
    };
  }
  return {
    url: `/reports/${id}/pdf`,
    path: `${businessId}/reports/${id}/${revisionNumber}/${orderCode}.pdf`,
    isImmutable: true,
  };
}
