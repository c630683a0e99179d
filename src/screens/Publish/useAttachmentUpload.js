import { useState } from 'react';
import {
  PDF_MIME_TYPE,
  useAddAttachmentMutation,
} from '../../api/attachmentsApi';
import { IMAGE_MIME_TYPES } from '../../api/uploads';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';

const INVALID_FILE_STATUSES = [413, 422];

/** `fileError` says why the last chosen file was refused. Other failures appear in a toast. */
export function useAttachmentUpload(orderId) {
  const { filePicker } = useServices();
  const { showToast } = useToast();
  const [fileError, setFileError] = useState(null);
  const [addAttachment, { isLoading }] = useMutationRunner(
    useAddAttachmentMutation(),
    {
      onSuccess: () => showToast({ tone: 'success', message: 'File attached' }),
      onError(error) {
        const isInvalidFile = INVALID_FILE_STATUSES.includes(error.status);
        setFileError(isInvalidFile ? error.reason : null);
        return isInvalidFile;
      },
    },
  );

  async function attachFile() {
    setFileError(null);
    const file = await filePicker
      .pickFile({ mimeTypes: [PDF_MIME_TYPE, ...IMAGE_MIME_TYPES] })
      .catch(() => setFileError('Could not open that file. Please try again.'));
    if (file) {
      await addAttachment({ orderId, file });
    }
  }

  return { attachFile, isUploading: isLoading, fileError };
}
