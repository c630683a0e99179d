import { useState } from 'react';
import { useToast } from '../../context/ToastContext';

/**
 * Loads the server's copy as `savedCopy` when a save is refused with `errorCode`.
 * `handleError` is an `onError` of `useMutationRunner`.
 *
 * @param {string} errorCode
 * @param {() => {unwrap: () => Promise<object>}} fetchSavedCopy Calls the trigger of a lazy query.
 */
export function useSaveConflict(errorCode, fetchSavedCopy) {
  const { showToast } = useToast();
  const [savedCopy, setSavedCopy] = useState(null);

  function handleError(error) {
    if (error.code !== errorCode) {
      return false;
    }
    fetchSavedCopy()
      .unwrap()
      .then(setSavedCopy)
      .catch(() => showToast({ tone: 'error', message: error.reason }));
    return true;
  }

  return { savedCopy, handleError, closeConflict: () => setSavedCopy(null) };
}
