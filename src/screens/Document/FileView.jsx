import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useServices } from '../../context/ServicesContext';
import { useFileQuery } from '../../hooks/useFileDownload';

/**
 * Downloads a file for a viewer, and offers a new download when the viewer cannot decode it.
 * @param {object} props
 * @param {import('../../hooks/useFileDownload').FileRequest} props.request
 * @param {string} props.label Names the file to the user, such as "PDF".
 * @param {import('react').ReactNode} props.skeleton
 * @param {(file: {path: string, uri: string}, onError: () => void) => import('react').ReactNode} props.children
 */
export function FileView({ request, label, skeleton, children }) {
  const { fileStorage } = useServices();
  const query = useFileQuery(request);
  const [status, setStatus] = useState('ready');
  const handleError = useCallback(() => setStatus('failed'), []);

  async function reloadFile(file) {
    setStatus('reloading');
    // A damaged copy of an immutable file would be reused.
    await fileStorage.deletePath(file.path);
    const { error } = await query.refetch();
    setStatus(error ? 'failed' : 'ready');
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {file =>
        status === 'ready' ? (
          children(file, handleError)
        ) : (
          <ScrollScreen role="alert">
            <EmptyState
              icon={FileX}
              title={`Could not open the ${label}`}
              message="The file may be damaged. Retry to download it again."
              action={{
                label: 'Retry',
                icon: RotateCw,
                isLoading: status === 'reloading',
                onPress: () => reloadFile(file),
              }}
            />
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}
