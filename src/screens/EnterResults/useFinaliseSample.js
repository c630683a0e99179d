import { useState } from 'react';
import { useFinaliseSampleMutation } from '../../api/resultsApi';
import { useToast } from '../../context/ToastContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/** Saves every draft, and marks the sample final only if all were accepted. */
export function useFinaliseSample({
  orderId,
  sampleId,
  draftStore,
  onFinalised,
}) {
  const { showToast } = useToast();
  const [isFinalising, setIsFinalising] = useState(false);
  const [runMutation] = useMutationRunner(useFinaliseSampleMutation(), {
    onSuccess({ sample }) {
      showToast({
        tone: 'success',
        message: `Sample S${sample.index} is final`,
      });
      onFinalised();
    },
    onRetry(argument) {
      if (argument.sampleId === sampleId) {
        finaliseSample();
      }
    },
  });

  async function finaliseSample() {
    setIsFinalising(true);
    if (await draftStore.saveAll()) {
      await runMutation({ orderId, sampleId });
    }
    setIsFinalising(false);
  }

  return { finaliseSample, isFinalising };
}
