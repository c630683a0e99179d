import { useState } from 'react';
import { Image, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

/**
 * The lab's mark stands in while the image is absent or cannot be loaded.
 * @param {{imageUrl: string | null, isThumbnail?: boolean}} props `imageUrl` is relative to the API.
 */
export function NewsImage({ imageUrl, isThumbnail = false, style }) {
  const { tw } = useTheme();
  const { config } = useServices();
  const [failedUrl, setFailedUrl] = useState(null);

  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden`,
        isThumbnail ? tw`h-16 w-19 rounded-xl` : tw`aspect-video w-full`,
        style,
      ]}
    >
      <Gradient />
      <View>
        <Logo size={isThumbnail ? 32 : 72} tone="white" />
      </View>
      {imageUrl && imageUrl !== failedUrl && (
        <Image
          testID="news-image"
          source={{ uri: `${config.apiUrl}${imageUrl}` }}
          resizeMode="cover"
          accessibilityIgnoresInvertColors
          style={tw`absolute inset-0`}
          onError={() => setFailedUrl(imageUrl)}
        />
      )}
    </View>
  );
}
