import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useDiscardAmendmentMutation } from '../../api/amendmentsApi';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/** @param {{order: object}} props A `LabOrder` with an `amendmentReason`. */
export function OpenAmendmentNotice({ order }) {
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const [discardAmendment, { isLoading }] = useMutationRunner(
    useDiscardAmendmentMutation(),
    {
      onSuccess() {
        closeSheet();
        showToast({ tone: 'success', message: 'Amendment discarded' });
      },
      onError: closeSheet,
    },
  );
  return (
    <>
      <Notice
        tone="amber"
        icon={Pencil}
        title="Amendment in progress"
        message={order.amendmentReason}
        action={{
          label: 'Discard amendment',
          isDisabled: isOffline,
          onPress: () => setIsConfirming(true),
        }}
      >
        <AppText variant="caption">
          {isOffline
            ? 'Changing or discarding it needs a connection.'
            : 'Reopen a sample to correct it. Readers see nothing of this until you publish.'}
        </AppText>
      </Notice>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this amendment?"
        message="Samples, comments and attachments go back to the published report, and values entered for a sample published as not tested are deleted. If you changed a published result, change it back first."
        confirmLabel="Discard"
        isDestructive
        isLoading={isLoading}
        onConfirm={() => discardAmendment(order.id)}
        onClose={closeSheet}
      />
    </>
  );
}
