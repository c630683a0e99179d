import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePublishReportMutation } from '../../api/publicationApi';
import { buildReportPdfRequest } from '../../api/reportsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { AmendmentNotice } from '../Amendment/AmendmentNotice';
import { ReportSummaryCard } from '../Report/ReportSummaryCard';
import { AttachmentsField } from './AttachmentsField';
import { CommentsField } from './CommentsField';
import { useAttachmentUpload } from './useAttachmentUpload';
import { getPublicationTexts } from './publicationTexts';
import { useCommentsAutosave } from './useCommentsAutosave';

/** @param {{order: object, preview: object}} props A `LabOrder` and its draft `ReportDetail`. */
export function PublishForm({ order, preview }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const texts = getPublicationTexts(order);
  const autosave = useCommentsAutosave(order);
  const upload = useAttachmentUpload(order.id);
  const { discardSheetProps } = useDiscardGuard(autosave.hasUnsavedChanges);
  const [publishReport, { isLoading }] = useMutationRunner(
    usePublishReportMutation(),
    {
      onSuccess() {
        setIsConfirming(false);
        showToast({ tone: 'success', message: texts.success });
        navigation.goBack();
      },
      onError: () => setIsConfirming(false),
      onRetry: confirmPublication,
    },
  );

  // A back action waits for the autosave, and asks only when it cannot complete.
  useEffect(() => {
    if (discardSheetProps.isVisible && !autosave.hasUnsavedChanges) {
      discardSheetProps.onConfirm();
    }
  });

  async function runAfterSave(action) {
    Keyboard.dismiss();
    if (await autosave.saveComments()) {
      action();
    }
  }

  function confirmPublication() {
    runAfterSave(() => setIsConfirming(true));
  }

  function openAfterSave(routeName, params) {
    runAfterSave(() => navigation.navigate(routeName, params));
  }

  function getRefusal() {
    if (order.publishRefusal) {
      return order.publishRefusal;
    }
    const hasChanges = preview.changes.length > 0 || autosave.hasUnsavedChanges;
    if (order.amendmentReason && !hasChanges) {
      return 'Nothing differs from the published report yet.';
    }
    if (isOffline) {
      return 'Publishing needs a connection.';
    }
    return upload.isUploading ? 'Wait for the file to finish uploading.' : null;
  }

  const refusal = getRefusal();
  return (
    <>
      <ScrollScreen>
        <AmendmentNotice report={preview} />
        <ReportSummaryCard
          report={preview}
          hasFinding={order.publishRefusal === null}
        />
        <CommentsField
          autosave={autosave}
          isEditable={order.editRefusal === null}
        />
        <AttachmentsField order={order} preview={preview} upload={upload} />
        <Card style={tw`py-1`}>
          <ListRow
            icon={Eye}
            title="Preview report"
            subtitle="As the client will see it"
            onPress={() =>
              openAfterSave('ReportPreview', { orderId: order.id })
            }
          />
          <Divider />
          <ListRow
            icon={FileText}
            title="Preview PDF"
            subtitle="Marked as a draft until published"
            onPress={() =>
              openAfterSave('Document', {
                title: order.code,
                ...buildReportPdfRequest(preview),
              })
            }
          />
        </Card>
      </ScrollScreen>
      <ActionBar
        note={refusal ?? (autosave.error && 'Your comments are not saved yet.')}
      >
        <Button
          label={texts.action}
          icon={Send}
          isDisabled={refusal !== null}
          isLoading={isLoading}
          onPress={confirmPublication}
        />
      </ActionBar>
      <ConfirmSheet
        isVisible={isConfirming}
        title={texts.question}
        message={texts.consequence}
        confirmLabel="Publish"
        isLoading={isLoading}
        onConfirm={() => publishReport(order.id)}
        onClose={() => setIsConfirming(false)}
      />
      <ConfirmSheet
        {...discardSheetProps}
        isVisible={discardSheetProps.isVisible && autosave.isSaveBlocked}
      />
    </>
  );
}
