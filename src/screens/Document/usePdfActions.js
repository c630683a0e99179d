import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

const PDF_MIME_TYPE = 'application/pdf';

/** Both actions take the `{ path }` of a downloaded PDF, and report a failure in a toast. */
export function usePdfActions() {
  const { fileStorage } = useServices();
  const { showToast } = useToast();

  async function sharePdf({ path }) {
    try {
      await fileStorage.shareFile({ path, mimeType: PDF_MIME_TYPE });
    } catch {
      showToast({
        tone: 'error',
        message: 'Could not share the PDF. Please try again.',
      });
    }
  }

  async function exportPdf({ path }) {
    try {
      if (await fileStorage.exportFile({ path, mimeType: PDF_MIME_TYPE })) {
        showToast({ tone: 'success', message: 'PDF saved' });
      }
    } catch {
      showToast({
        tone: 'error',
        message: 'Could not save the PDF. Try another location.',
      });
    }
  }

  return { sharePdf, exportPdf };
}
