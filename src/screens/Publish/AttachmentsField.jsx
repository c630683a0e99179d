import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useRemoveAttachmentMutation } from '../../api/attachmentsApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { AttachmentsCard } from '../Attachment/AttachmentsCard';

/** @param {{order: object, preview: object, upload: object}} props `upload` comes from `useAttachmentUpload`. */
export function AttachmentsField({ order, preview, upload }) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const [selected, setSelected] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const [removeAttachment, { isLoading }] = useMutationRunner(
    useRemoveAttachmentMutation(),
    { onSuccess: closeSheet, onError: closeSheet },
  );
  const refusal =
    order.editRefusal ??
    (isOffline ? 'Changing attachments needs a connection.' : null);

  // A file of an earlier revision is published, and stays.
  const renderRemoveButton = attachment =>
    attachment.revisionNumber === preview.revisionNumber && (
      <IconButton
        icon={X}
        label={`Remove ${attachment.fileName}`}
        tone="muted"
        size={48}
        isDisabled={refusal !== null}
        style={tw`-mr-3`}
        onPress={() => {
          setSelected(attachment);
          setIsConfirming(true);
        }}
      />
    );

  return (
    <>
      <AttachmentsCard report={preview} renderAction={renderRemoveButton}>
        <View style={tw`gap-2 pb-3 pt-2`}>
          <Button
            label="Attach a file"
            icon={Paperclip}
            variant="secondary"
            size="medium"
            isDisabled={refusal !== null}
            isLoading={upload.isUploading}
            onPress={upload.attachFile}
          />
          <FieldError message={upload.fileError} />
          <AppText variant="caption" tone="muted">
            {refusal ??
              'A PDF or image of up to 20 MB, such as an outside lab’s findings. Readers see it once you publish.'}
          </AppText>
        </View>
      </AttachmentsCard>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove this file?"
        message={`${selected?.fileName} will not be part of the report.`}
        confirmLabel="Remove"
        isDestructive
        isLoading={isLoading}
        onConfirm={() =>
          removeAttachment({ orderId: order.id, attachmentId: selected.id })
        }
        onClose={closeSheet}
      />
    </>
  );
}
