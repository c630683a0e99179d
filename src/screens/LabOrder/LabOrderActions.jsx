import { CommonActions, useNavigation } from '@react-navigation/native';
import { useFinaliseOrderSamplesMutation } from '../../api/bulkResultsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { formatCount } from '../../utils/text';
import { buildReceiveAction } from '../Receive/receiveAction';
import { findNextOpenSample } from './labSamples';
import { useBulkOutcome } from './useBulkOutcome';

/** Returns the order's next step as `{ label, action }`, with a navigation action, or null. */
function getNextStep(order) {
  const orderId = order.id;
  if (order.status === 'delivered' && !order.amendmentReason) {
    return {
      label: 'Open report',
      action: CommonActions.navigate('Report', { reportId: order.reportId }),
    };
  }
  if (!order.publishRefusal) {
    return {
      label: 'Review and publish',
      action: CommonActions.navigate('Publish', { orderId }),
    };
  }
  if (order.receiveRefusal) {
    return null;
  }
  const openSample = findNextOpenSample(order.samples);
  if (openSample) {
    return {
      label: 'Enter results',
      action: CommonActions.navigate('EnterResults', {
        orderId,
        sampleId: openSample.id,
      }),
    };
  }
  return { label: 'Receive samples', action: buildReceiveAction(order) };
}

export function LabOrderActions({ order }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showOutcome, outcomeSheet } = useBulkOutcome();
  const [finaliseSamples, { isLoading }] = useMutationRunner(
    useFinaliseOrderSamplesMutation(),
    { onSuccess: outcome => showOutcome(outcome, 'marked final') },
  );
  const nextStep = getNextStep(order);
  if (!nextStep) {
    return null;
  }
  const canFinalise = order.completeSampleCount > 0;
  const note = canFinalise
    ? isOffline && 'Connect to mark samples final'
    : !order.editRefusal && order.publishRefusal;

  return (
    <>
      <ActionBar note={note}>
        {canFinalise ? (
          <Button
            label={`Mark ${formatCount(order.completeSampleCount, 'sample')} final`}
            isDisabled={isOffline}
            isLoading={isLoading}
            onPress={() => finaliseSamples({ orderId: order.id })}
          />
        ) : (
          <Button
            label={nextStep.label}
            onPress={() => navigation.dispatch(nextStep.action)}
          />
        )}
      </ActionBar>
      {outcomeSheet}
    </>
  );
}
