import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useFileDownload } from './useFileDownload';
import { useMutationRunner } from './useMutationRunner';

/**
 * Downloads a report's results as CSV and opens the share sheet. A failure is reported in a toast.
 * @returns {(report: {id: string, businessId: string, orderCode: string}) => Promise<object>}
 */
export function useExportResults() {
  const { fileStorage } = useServices();
  const { showToast } = useToast();

  async function shareCsv({ path }) {
    try {
      await fileStorage.shareFile({ path, mimeType: 'text/csv' });
    } catch {
      showToast({
        tone: 'error',
        message: 'Could not share the results. Please try again.',
      });
    }
  }

  const [downloadFile] = useMutationRunner(useFileDownload(), {
    onSuccess: shareCsv,
  });

  return function exportResults({ id, businessId, orderCode }) {
    return downloadFile({
      url: `/reports/${id}/csv`,
      path: `${businessId}/reports/${id}/${orderCode}.csv`,
    });
  };
}
