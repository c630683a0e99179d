import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SampleGrid } from './SampleGrid';

function getReceiveLabel(expectedCount, sampleCount) {
  if (sampleCount === 1) {
    return 'Receive the sample';
  }
  return expectedCount === sampleCount
    ? `Receive all ${expectedCount}`
    : `Receive the remaining ${expectedCount}`;
}

/** @param {{onReceive: (samples: object[]) => void}} props */
export function ReceiveOrderCard({
  order,
  selectedSampleId,
  isReceiving,
  onSelect,
  onReceive,
}) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { samples, sampleCount } = order;
  const receivedCount = samples.filter(sample => sample.receivedAt).length;
  const expectedSamples = samples.filter(
    sample => sample.status === 'expected',
  );
  const canReceiveOthers =
    !order.receiveRefusal &&
    expectedSamples.some(sample => sample.id !== selectedSampleId);

  return (
    <Card style={tw`gap-3 pt-1`}>
      <ListRow
        title={order.farmName}
        subtitle={
          <AppText variant="caption" tone="muted" isMono>
            {order.code}
          </AppText>
        }
        trailing={
          <AppText tone="muted">
            <AppText variant="title">{receivedCount}</AppText>
            {` of ${sampleCount}`}
          </AppText>
        }
        accessibilityHint="Opens the order"
        onPress={() => navigation.navigate('LabOrder', { orderId: order.id })}
        style={tw`-mb-3`}
      />
      <SampleGrid
        samples={samples}
        selectedSampleId={selectedSampleId}
        onSelect={onSelect}
      />
      {canReceiveOthers && (
        <Button
          label={getReceiveLabel(expectedSamples.length, sampleCount)}
          variant="secondary"
          size="medium"
          isLoading={isReceiving}
          isDisabled={isOffline}
          onPress={() => onReceive(expectedSamples)}
        />
      )}
    </Card>
  );
}
