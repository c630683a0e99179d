import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { findNextOpenSample } from './labSamples';

/** Returns the order's next step as `{ label, target }`, or null. `target` holds the arguments of `navigate`. */
function getNextStep(order) {
  const orderId = order.id;
  if (order.status === 'delivered') {
    return {
      label: 'Open report',
      target: ['Report', { reportId: order.reportId }],
    };
  }
  if (!order.publishRefusal) {
    return { label: 'Review and publish', target: ['Publish', { orderId }] };
  }
  if (order.receiveRefusal) {
    return null;
  }
  const openSample = findNextOpenSample(order.samples);
  if (openSample) {
    return {
      label: 'Enter results',
      target: ['EnterResults', { orderId, sampleId: openSample.id }],
    };
  }
  return {
    label: 'Receive samples',
    target: [
      'Tabs',
      { screen: 'Receive', params: { code: order.code } },
      { pop: true },
    ],
  };
}

export function LabOrderActions({ order }) {
  const navigation = useNavigation();
  const nextStep = getNextStep(order);
  if (!nextStep) {
    return null;
  }
  return (
    <ActionBar note={order.status === 'in_progress' && order.publishRefusal}>
      <Button
        label={nextStep.label}
        onPress={() => navigation.navigate(...nextStep.target)}
      />
    </ActionBar>
  );
}
