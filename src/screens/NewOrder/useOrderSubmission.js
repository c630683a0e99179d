import { useState } from 'react';
import { useStore } from 'react-redux';
import { isAccessDenied, isUnreachable } from '../../api/errors';
import { useSubmitOrderMutation } from '../../api/orderSubmissionApi';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import {
  errorsFound,
  idempotencyKeyRenewed,
  selectDraft,
} from '../../store/orderDraftSlice';
import { preventCodeBreaks } from '../../utils/text';
import { buildOrderRequest, mapFieldErrors } from './orderRequest';

/** Submits the draft. Render `<ConfirmSheet {...conflictSheetProps} />`. No failure changes the draft's content. */
export function useOrderSubmission({ onSuccess }) {
  const { dispatch, getState } = useStore();
  const [conflictReason, setConflictReason] = useState(null);
  const [runMutation, { isLoading, error: lastError }] = useMutationRunner(
    useSubmitOrderMutation(),
    {
      onSuccess,
      onError: handleError,
    },
  );

  function handleError(error) {
    if (error.code === 'order_already_submitted') {
      setConflictReason(preventCodeBreaks(error.reason));
      return true;
    }
    const fields = isAccessDenied(error)
      ? [{ path: 'farmId', message: error.reason }]
      : error.fields;
    const errors = mapFieldErrors(selectDraft(getState()), fields);
    if (errors.length > 0) {
      dispatch(errorsFound(errors));
    }
    return errors.length > 0 || isUnreachable(error);
  }

  function submitOrder() {
    return runMutation(buildOrderRequest(selectDraft(getState())));
  }

  function submitAsNewOrder() {
    setConflictReason(null);
    dispatch(idempotencyKeyRenewed());
    submitOrder();
  }

  return {
    submitOrder,
    isSubmitting: isLoading,
    unreachableReason:
      lastError && isUnreachable(lastError) ? lastError.reason : null,
    conflictSheetProps: {
      isVisible: conflictReason !== null,
      title: 'The lab already has this order',
      message: `${conflictReason} Your later changes are not in it. To replace it, send a second order and cancel the first in Orders.`,
      confirmLabel: 'Send as a second order',
      cancelLabel: 'Do not send',
      onConfirm: submitAsNewOrder,
      onClose: () => setConflictReason(null),
    },
  };
}
