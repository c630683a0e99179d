import { useState } from 'react';
import { useCancelOrderMutation } from '../../api/ordersApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

export function CancelOrderBar({ order }) {
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  const [cancelOrder, { isLoading }] = useMutationRunner(
    useCancelOrderMutation(),
    {
      onSuccess() {
        closeSheet();
        showToast({ tone: 'success', message: 'Order cancelled' });
      },
      onError: closeSheet,
    },
  );

  return (
    <>
      <ActionBar note={isOffline && 'Cancelling needs a connection.'}>
        <Button
          label="Cancel order"
          variant="secondary"
          tone="red"
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={() => setIsSheetVisible(true)}
        />
      </ActionBar>
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Cancel this order?"
        message="The lab will not accept its samples. This cannot be undone."
        confirmLabel="Yes, cancel order"
        cancelLabel="Keep order"
        isDestructive
        isLoading={isLoading}
        onConfirm={() => cancelOrder(order.id)}
        onClose={closeSheet}
      />
    </>
  );
}
