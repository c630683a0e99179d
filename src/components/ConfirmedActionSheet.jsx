import { useToast } from '../context/ToastContext';
import { useMutationRunner } from '../hooks/useMutationRunner';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Confirms a destructive mutation, runs it and closes. Other props go to ConfirmSheet.
 * @param {object} props
 * @param {[Function, object]} props.mutation The result of an RTK Query mutation hook.
 * @param {*} props.argument The argument of `mutation`.
 * @param {string} props.successMessage
 * @param {() => void} props.onClose
 */
export function ConfirmedActionSheet({
  mutation,
  argument,
  successMessage,
  onClose,
  ...sheetProps
}) {
  const { showToast } = useToast();
  const [runMutation, { isLoading }] = useMutationRunner(mutation, {
    onSuccess() {
      onClose();
      showToast({ tone: 'success', message: successMessage });
    },
    onError: onClose,
  });

  return (
    <ConfirmSheet
      isDestructive
      isLoading={isLoading}
      onConfirm={() => runMutation(argument)}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
