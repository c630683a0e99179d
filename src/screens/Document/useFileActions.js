import { PDF_MIME_TYPE } from '../../api/attachmentsApi';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

export const PDF_FILE_TYPE = { mimeType: PDF_MIME_TYPE, label: 'PDF' };

/**
 * Both actions take the `{ path }` of a downloaded file, and report a failure in a toast.
 * @param {{mimeType: string, label: string}} fileType `label` names the file to the user.
 */
export function useFileActions({ mimeType, label }) {
  const { fileStorage } = useServices();
  const { showToast } = useToast();

  async function shareFile({ path }) {
    try {
      await fileStorage.shareFile({ path, mimeType });
    } catch {
      showToast({
        tone: 'error',
        message: `Could not share the ${label}. Please try again.`,
      });
    }
  }

  async function exportFile({ path }) {
    try {
      if (await fileStorage.exportFile({ path, mimeType })) {
        showToast({ tone: 'success', message: `${label} saved` });
      }
    } catch {
      showToast({
        tone: 'error',
        message: `Could not save the ${label}. Try another location.`,
      });
    }
  }

  return { shareFile, exportFile };
}
