import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFileQuery } from '../../hooks/useFileDownload';
import { ZoomableImage } from './ZoomableImage';

function ImageViewer({ file, label, onReload }) {
  const { tw } = useTheme();
  const { fileStorage } = useServices();
  const { showToast } = useToast();
  const [size, setSize] = useState(null);
  const [status, setStatus] = useState('ready');

  useEffect(() => {
    if (status === 'ready') {
      Image.getSize(
        file.uri,
        (width, height) => setSize({ width, height }),
        () => setStatus('failed'),
      );
    }
  }, [file.uri, status]);

  async function reloadImage() {
    setStatus('reloading');
    await fileStorage.deletePath(file.path);
    setStatus((await onReload()).error ? 'failed' : 'ready');
  }

  async function shareImage() {
    try {
      await fileStorage.shareFile({ path: file.path, mimeType: 'image/jpeg' });
    } catch {
      showToast({
        tone: 'error',
        message: 'Could not share the image. Please try again.',
      });
    }
  }

  if (status !== 'ready') {
    return (
      <ScrollScreen role="alert">
        <EmptyState
          icon={ImageOff}
          title="Could not open the image"
          message="The file may be damaged. Retry to download it again."
          action={{
            label: 'Retry',
            icon: RotateCw,
            isLoading: status === 'reloading',
            onPress: reloadImage,
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <>
      <View style={tw`flex-1`}>
        {size && (
          <ZoomableImage
            uri={file.uri}
            size={size}
            label={label}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
      <ActionBar note="Pinch or double-tap to zoom.">
        <Button label="Share" icon={Share} onPress={shareImage} />
      </ActionBar>
    </>
  );
}

/** `route.params` is the `FileRequest` of a JPEG image, with a `title`. */
export function AttachmentImageScreen({ route }) {
  const { tw } = useTheme();
  const { title, ...fileRequest } = route.params;
  const query = useFileQuery(fileRequest);
  const skeleton = (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton style={tw`h-80`} />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={skeleton}>
        {file => (
          <ImageViewer file={file} label={title} onReload={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
