import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import {
  useGetLabOrderQuery,
  useReceiveSamplesMutation,
} from '../../api/labOrdersApi';
import { Notice } from '../../components/Notice';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { ReceiveOrderCard } from './ReceiveOrderCard';
import { buildReceiptEntry } from './receiveLog';
import { ReceiveSampleCard } from './ReceiveSampleCard';

/**
 * @param {object} props
 * @param {import('../../api/generated/schemas').CodeMatch} props.match
 * @param {(entry: import('./receiveLog').LogEntry) => void} props.onLog
 * @param {() => void} props.onSampleSelect
 */
export function CodeMatchView({ match, onLog, onSampleSelect }) {
  const [selectedSampleId, setSelectedSampleId] = useState(match.sampleId);
  const { currentData: order = match.order } = useGetLabOrderQuery(
    match.order.id,
    { refetchOnMountOrArgChange: false },
  );
  const [receiveSamples, receipt] = useMutationRunner(
    useReceiveSamplesMutation(),
    {
      onRetry: ({ sampleIds }) =>
        handleReceive(order.samples.filter(({ id }) => sampleIds.includes(id))),
    },
  );
  const sample = order.samples.find(({ id }) => id === selectedSampleId);

  // Logged after the await, because the next look-up unmounts this view.
  async function handleReceive(samples) {
    const outcome = await receiveSamples({
      orderId: order.id,
      sampleIds: samples.map(({ id }) => id),
    });
    onLog(
      buildReceiptEntry(
        samples.length === 1 ? samples[0].code : order.code,
        outcome,
      ),
    );
  }

  function handleSelect(sampleId) {
    setSelectedSampleId(sampleId);
    onSampleSelect();
  }

  return (
    <>
      {order.receiveRefusal && (
        <Notice
          tone="red"
          icon={TriangleAlert}
          message={order.receiveRefusal}
        />
      )}
      {sample && (
        <ReceiveSampleCard
          sample={sample}
          canReceive={!order.receiveRefusal}
          isNewReceipt={Boolean(
            receipt.data?.receivedSampleIds.includes(sample.id),
          )}
          isReceiving={receipt.isLoading}
          onReceive={() => handleReceive([sample])}
        />
      )}
      <ReceiveOrderCard
        order={order}
        selectedSampleId={selectedSampleId}
        isReceiving={receipt.isLoading}
        onSelect={handleSelect}
        onReceive={handleReceive}
      />
      {order.notes !== '' && (
        <Notice title="Customer’s notes" message={order.notes} />
      )}
    </>
  );
}
