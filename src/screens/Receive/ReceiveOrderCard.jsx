import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { toggleValue } from '../../utils/selection';
import { SampleGrid } from './SampleGrid';

// A longer grid would push the button below it off the screen.
const MAX_SHORT_GRID_COUNT = 12;

function getReceiveLabel(includedCount, missingCount, sampleCount) {
  if (includedCount === 0) {
    return 'All marked missing';
  }
  if (missingCount > 0) {
    return `Receive ${includedCount}, leave ${missingCount} missing`;
  }
  if (sampleCount === 1) {
    return 'Receive the sample';
  }
  return includedCount === sampleCount
    ? `Receive all ${includedCount}`
    : `Receive the other ${includedCount}`;
}

/** @param {{onReceive: (sampleIds: string[]) => void}} props */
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
  const [markedIds, setMarkedIds] = useState([]);
  const { samples, sampleCount } = order;
  const receivedCount = samples.filter(sample => sample.receivedAt).length;
  const expectedIds = samples
    .filter(({ status }) => status === 'expected' && !order.receiveRefusal)
    .map(({ id }) => id);
  const missingIds = expectedIds.filter(id => markedIds.includes(id));
  const includedIds = expectedIds.filter(id => !markedIds.includes(id));
  const isLongGrid = sampleCount > MAX_SHORT_GRID_COUNT;

  function handlePress(sampleId) {
    if (expectedIds.includes(sampleId)) {
      setMarkedIds(toggleValue(markedIds, sampleId));
    } else {
      onSelect(sampleId);
    }
  }

  const receiveAction = expectedIds.some(id => id !== selectedSampleId) && (
    <>
      <Button
        label={getReceiveLabel(
          includedIds.length,
          missingIds.length,
          sampleCount,
        )}
        variant={selectedSampleId ? 'secondary' : 'primary'}
        size="medium"
        isLoading={isReceiving}
        isDisabled={isOffline || includedIds.length === 0}
        onPress={() => onReceive(includedIds)}
      />
      <AppText variant="caption" tone="muted" style={tw`-mt-1 text-center`}>
        Tap a tube’s number first if it is missing.
      </AppText>
    </>
  );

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
      {isLongGrid && receiveAction}
      <SampleGrid
        samples={samples}
        selectedSampleId={selectedSampleId}
        missingIds={missingIds}
        onPress={handlePress}
      />
      {!isLongGrid && receiveAction}
    </Card>
  );
}
