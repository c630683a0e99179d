import { useFileDownload } from '../../hooks/useFileDownload';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useFileActions } from './useFileActions';

/**
 * Like `useMutationRunner`. The returned function downloads a `FileRequest` and opens the share sheet.
 * @param {{mimeType: string, label: string}} fileType
 */
export function useRemoteFileShare(fileType) {
  const { shareFile } = useFileActions(fileType);
  return useMutationRunner(useFileDownload(), { onSuccess: shareFile });
}
