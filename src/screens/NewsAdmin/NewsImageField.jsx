import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { IMAGE_MIME_TYPES } from '../../api/uploads';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldLabel } from '../../components/FieldLabel';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { NewsImage } from '../News/NewsImage';

function getHint({ isOffline, isPublished }) {
  if (isOffline) {
    return 'Changing the image needs a connection.';
  }
  return isPublished
    ? 'Readers see a change of image straight away.'
    : 'Optional. JPEG, PNG or WebP, up to 20 MB. A wide image fits best.';
}

export function NewsImageField({ editor }) {
  const { item, pendingAction, runAction } = editor;
  const { tw } = useTheme();
  const { filePicker } = useServices();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const imageUrl = item?.imageUrl;

  async function pickImage() {
    // An image belongs to a stored item, and storing one needs a title.
    if (!item && !(await editor.validateText())) {
      return;
    }
    let file;
    try {
      file = await filePicker.pickFile({ mimeTypes: IMAGE_MIME_TYPES });
    } catch {
      showToast({ tone: 'error', message: 'That file could not be opened.' });
    }
    if (file) {
      await runAction({ name: 'uploadImage', file });
    }
  }

  function buildButtonProps(actionName) {
    const isLoading = pendingAction === actionName;
    return {
      variant: 'secondary',
      size: 'medium',
      style: tw`grow`,
      isLoading,
      isDisabled: isOffline || (pendingAction !== null && !isLoading),
    };
  }

  return (
    <View style={tw`gap-2`}>
      <FieldLabel>Image</FieldLabel>
      {imageUrl && <NewsImage imageUrl={imageUrl} style={tw`rounded-xl`} />}
      <View style={tw`flex-row flex-wrap gap-3`}>
        <Button
          label={imageUrl ? 'Replace image' : 'Add image'}
          icon={ImagePlus}
          onPress={pickImage}
          {...buildButtonProps('uploadImage')}
        />
        {imageUrl && (
          <Button
            label="Remove"
            tone="red"
            onPress={() => setIsConfirming(true)}
            {...buildButtonProps('removeImage')}
          />
        )}
      </View>
      <AppText variant="caption" tone="muted">
        {getHint({ isOffline, isPublished: Boolean(item?.publishedAt) })}
      </AppText>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Remove the image?"
        message="The text stays as it is."
        confirmLabel="Remove image"
        onConfirm={() => {
          setIsConfirming(false);
          runAction({ name: 'removeImage' });
        }}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
