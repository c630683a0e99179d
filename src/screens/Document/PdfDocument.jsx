import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { usePdfActions } from './usePdfActions';

/** @param {{file: {path: string, uri: string}, onReload: () => Promise<unknown>}} props */
export function PdfDocument({ file, onReload }) {
  const { tw } = useTheme();
  const { PdfView, fileStorage } = useServices();
  const { sharePdf, exportPdf } = usePdfActions();
  const [pageLabel, setPageLabel] = useState(null);
  const [status, setStatus] = useState('ready');

  async function reloadFile() {
    setStatus('reloading');
    // A damaged copy of an immutable file would be reused.
    await fileStorage.deletePath(file.path);
    const { error } = await onReload();
    setStatus(error ? 'failed' : 'ready');
  }

  if (status !== 'ready') {
    return (
      <ScrollScreen role="alert">
        <EmptyState
          icon={FileX}
          title="Could not open the PDF"
          message="The file may be damaged. Retry to download it again."
          action={{
            label: 'Retry',
            icon: RotateCw,
            isLoading: status === 'reloading',
            onPress: reloadFile,
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <>
      <View style={tw`flex-1`}>
        <PdfView
          uri={file.uri}
          onPageChange={(page, pageCount) =>
            setPageLabel(`Page ${page} of ${pageCount}`)
          }
          onError={() => setStatus('failed')}
          style={tw`flex-1 bg-background`}
        />
        {pageLabel && (
          <View
            pointerEvents="none"
            style={tw`absolute bottom-3 self-center rounded-full border border-outline bg-night px-3 py-1.5`}
          >
            <AppText variant="badge" tone="white">
              {pageLabel}
            </AppText>
          </View>
        )}
      </View>
      <ActionBar>
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          onPress={() => sharePdf(file)}
        />
        <Button
          label="Download"
          icon={Download}
          onPress={() => exportPdf(file)}
        />
      </ActionBar>
    </>
  );
}
