import { baseApi } from './baseApi';
import { vAttachment } from './generated/schemas';
import { uploadFile } from './uploads';

export const PDF_MIME_TYPE = 'application/pdf';

const getOrderTags = (_data, _error, { orderId }) => [
  { type: 'Order', id: orderId },
];

const attachmentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    addAttachment: build.mutation({
      queryFn: ({ orderId, file }, api) =>
        uploadFile({ url: `/lab/orders/${orderId}/attachments`, file }, api),
      responseSchema: vAttachment,
      invalidatesTags: getOrderTags,
    }),
    removeAttachment: build.mutation({
      query: ({ attachmentId }) => ({
        url: `/lab/attachments/${attachmentId}`,
        method: 'DELETE',
      }),
      invalidatesTags: getOrderTags,
    }),
  }),
});

export const { useAddAttachmentMutation, useRemoveAttachmentMutation } =
  attachmentsApi;

/**
 * The file is stored in its report's directory, and so is deleted with it.
 *
 * @param {object} report A `ReportDetail`.
 * @param {object} attachment One of `report.attachments`.
 * @returns {import('../hooks/useFileDownload').FileRequest}
 */
export function buildAttachmentRequest(report, { id, fileName }) {
  return {
    url: `/attachments/${id}`,
    path: `${report.businessId}/reports/${report.id}/attachments/${id}/${fileName}`,
    isImmutable: true,
  };
}
