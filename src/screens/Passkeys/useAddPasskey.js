import { useAddPasskeyMutation } from '../../api/passkeysApi';
import { useToast } from '../../context/ToastContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/** Like `useMutationRunner`. A cancellation shows no toast and does not call `onAdded`. */
export function useAddPasskey(onAdded) {
  const { showToast } = useToast();
  return useMutationRunner(useAddPasskeyMutation(), {
    onSuccess(passkey) {
      if (passkey) {
        onAdded?.();
        showToast({ tone: 'success', message: 'Passkey added' });
      }
    },
  });
}
