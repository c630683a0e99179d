import { useCancelOrderMutation } from '../../api/ordersApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../context/ToastContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';

export const CANCEL_OFFLINE_NOTE = 'Cancelling needs a connection.';

export function CancelOrderSheet({ order, isVisible, onClose }) {
  const { showToast } = useToast();
  const [cancelOrder, { isLoading }] = useMutationRunner(
    useCancelOrderMutation(),
    {
      onSuccess() {
        onClose();
        showToast({ tone: 'success', message: 'Order cancelled' });
      },
      onError: onClose,
    },
  );

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Cancel this order?"
      message="The lab will not accept its samples. This cannot be undone."
      confirmLabel="Yes, cancel order"
      cancelLabel="Keep order"
      isDestructive
      isLoading={isLoading}
      onConfirm={() => cancelOrder(order.id)}
      onClose={onClose}
    />
  );
}
