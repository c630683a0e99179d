import { useEffect, useRef } from 'react';

import {
  isUnreachable,
  normalizeError,
  SESSION_ENDED_ERROR,
} from '../api/errors';
import { useToast } from '../context/ToastContext';

/**
 * Runs a mutation and reports its failure in a toast, with Retry when the lab
 * is unreachable. The returned function never rejects: it resolves to
 * `{ data }` or `{ error }`. The callbacks are skipped after unmount.
 *
 * @example
 * const [cancelOrder, { isLoading }] = useMutationRunner(useCancelOrderMutation(), {
 *   onSuccess: closeSheet,
 * });
 *
 * @param {[Function, object]} mutation The result of an RTK Query mutation hook.
 * @param {object} [callbacks]
 * @param {(data: any, argument: any) => void} [callbacks.onSuccess] Also called after a Retry.
 * @param {(error: import('../api/errors').ApiError, argument: any) => boolean | void} [callbacks.onError]
 *   Returns true when the screen shows the error itself, which suppresses the toast.
 * @param {(argument: any) => void} [callbacks.onRetry] Defaults to sending the same argument again.
 */
export function useMutationRunner([trigger, state], callbacks = {}) {
  const { showToast } = useToast();

  // A response or a Retry arrives renders later, and needs the latest callbacks.
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = callbacks;
    return () => {
      callbacksRef.current = null;
    };
  });

  function retryMutation(argument) {
    if (callbacksRef.current) {
      (callbacksRef.current.onRetry ?? runMutation)(argument);
    }
  }

  function reportError(error, argument) {
    const isHandled =
      error.code === SESSION_ENDED_ERROR.code ||
      callbacksRef.current?.onError?.(error, argument) === true;
    if (isHandled) {
      return;
    }
    const action =
      isUnreachable(error) && callbacksRef.current
        ? { label: 'Retry', onPress: () => retryMutation(argument) }
        : undefined;
    showToast({ tone: 'error', message: error.reason, action });
  }

  async function runMutation(argument) {
    const result = await trigger(argument);
    if (result.error) {
      const error = normalizeError(result.error);
      reportError(error, argument);
      return { error };
    }
    callbacksRef.current?.onSuccess?.(result.data, argument);
    return result;
  }

  return [runMutation, state];
}
