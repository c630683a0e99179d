import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFillRemainingResultsMutation } from '../../api/bulkResultsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useBulkOutcome } from '../LabOrder/useBulkOutcome';
import { getRemainingSampleIds } from './analyteRows';
import { FillRemainingSheet } from './FillRemainingSheet';

/** `sheetArgument` is the argument of `getAnalyteSheet`. */
export function AnalyteSheetActions({
  sheetArgument,
  rows,
  draftStore,
  refetch,
}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const { showOutcome, outcomeSheet } = useBulkOutcome();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [fillRemaining, { isLoading }] = useMutationRunner(
    useFillRemainingResultsMutation(),
    {
      onSuccess(outcome, { value }) {
        setIsConfirming(false);
        showOutcome(outcome, `set to ${value}`);
        refetch();
      },
      // Values may have been typed since, so a retry is confirmed again.
      onRetry: openConfirmation,
    },
  );
  const { field } = rows[0];
  const sampleIds = getRemainingSampleIds(rows);
  if (isConfirming && sampleIds.length === 0) {
    setIsConfirming(false);
  }

  // A sample whose typed value is not saved would count as remaining.
  async function openConfirmation() {
    setIsSaving(true);
    if (await draftStore.saveAll()) {
      setIsConfirming(true);
    } else {
      showToast({
        tone: 'error',
        message: 'Correct the values marked in red first.',
      });
    }
    setIsSaving(false);
  }

  return (
    <>
      <ActionBar note={isOffline && 'Connect to save results'}>
        {field.options.length > 0 && sampleIds.length > 0 ? (
          <Button
            label={`Set the remaining to ${field.options[0]}`}
            isDisabled={isOffline}
            isLoading={isSaving}
            onPress={openConfirmation}
          />
        ) : (
          <Button label="Back to order" onPress={() => navigation.goBack()} />
        )}
      </ActionBar>
      {isConfirming && (
        <FillRemainingSheet
          field={field}
          sampleCount={sampleIds.length}
          isLoading={isLoading}
          onConfirm={value =>
            fillRemaining({ ...sheetArgument, sampleIds, value })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
      {outcomeSheet}
    </>
  );
}
