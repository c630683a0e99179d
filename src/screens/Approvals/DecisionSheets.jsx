import {
  useApproveOrderMutation,
  useRejectOrderMutation,
} from '../../api/approvalsApi';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useToast } from '../../context/ToastContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { ApproveSheet } from './ApproveSheet';

export const DECISION_OFFLINE_NOTE =
  'Approving or rejecting needs a connection.';
const REJECTION_REASONS = ['Already tested', 'Wrong farm', 'Call me'];

/**
 * Render it outside the list, whose rows are recycled and leave on a refresh.
 * @param {object} props
 * @param {{order: object, action: 'approve'|'reject'|null}} props.decision A null `action` hides both sheets and keeps a typed reason.
 * @param {() => void} props.onClose
 */
export function DecisionSheets({ decision: { order, action }, onClose }) {
  const { showToast } = useToast();

  function buildCallbacks(message) {
    return {
      onSuccess() {
        onClose();
        showToast({ tone: 'success', message });
      },
      onError(error) {
        if (error.code === 'order_not_awaiting_approval') {
          onClose();
        }
      },
    };
  }

  const [approveOrder, approval] = useMutationRunner(
    useApproveOrderMutation(),
    buildCallbacks('Order approved'),
  );
  const [rejectOrder, rejection] = useMutationRunner(
    useRejectOrderMutation(),
    buildCallbacks('Order rejected'),
  );

  return (
    <>
      {action === 'approve' && (
        <ApproveSheet
          order={order}
          isLoading={approval.isLoading}
          onApprove={shareResults =>
            approveOrder({ orderId: order.id, shareResults })
          }
          onClose={onClose}
        />
      )}
      <ReasonSheet
        isVisible={action === 'reject'}
        title="Reject this order?"
        message={`${order.createdByName} will see your reason.`}
        suggestions={REJECTION_REASONS}
        submitLabel="Reject order"
        isLoading={rejection.isLoading}
        onSubmit={reason => rejectOrder({ orderId: order.id, reason })}
        onClose={onClose}
      />
    </>
  );
}
