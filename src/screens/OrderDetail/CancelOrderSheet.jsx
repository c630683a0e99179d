import { useCancelOrderMutation } from '../../api/ordersApi';
import { ConfirmedActionSheet } from '../../components/ConfirmedActionSheet';

export const CANCEL_OFFLINE_NOTE = 'Cancelling needs a connection.';

export function CancelOrderSheet({ order, isVisible, onClose }) {
  const cancelMutation = useCancelOrderMutation();
  return (
    <ConfirmedActionSheet
      isVisible={isVisible}
      mutation={cancelMutation}
      argument={order.id}
      title="Cancel this order?"
      message="The lab will not accept its samples. This cannot be undone."
      confirmLabel="Yes, cancel order"
      cancelLabel="Keep order"
      successMessage="Order cancelled"
      onClose={onClose}
    />
  );
}
