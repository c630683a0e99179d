import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import { FileView } from '../Document/FileView';
import { useFileActions } from '../Document/useFileActions';
import { ZoomableImage } from './ZoomableImage';

const IMAGE_FILE_TYPE = { mimeType: 'image/jpeg', label: 'image' };

function ImageViewer({ file, label, onError }) {
  const { tw } = useTheme();
  const { shareFile } = useFileActions(IMAGE_FILE_TYPE);
  const [size, setSize] = useState(null);

  useEffect(() => {
    Image.getSize(
      file.uri,
      (width, height) => setSize({ width, height }),
      onError,
    );
  }, [file.uri, onError]);

  return (
    <>
      <View style={tw`flex-1`}>
        {size && (
          <ZoomableImage
            uri={file.uri}
            size={size}
            label={label}
            onError={onError}
          />
        )}
      </View>
      <ActionBar note="Pinch or double-tap to zoom.">
        <Button label="Share" icon={Share} onPress={() => shareFile(file)} />
      </ActionBar>
    </>
  );
}

/** `route.params` is the `FileRequest` of a JPEG image, with a `title`. */
export function AttachmentImageScreen({ route }) {
  const { tw } = useTheme();
  const { title, ...fileRequest } = route.params;
  const skeleton = (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton style={tw`h-80 rounded-2xl`} />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FileView request={fileRequest} label="image" skeleton={skeleton}>
        {(file, onError) => (
          <ImageViewer file={file} label={title} onError={onError} />
        )}
      </FileView>
    </Screen>
  );
}
