import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  useGetLabOrderQuery,
  useReceiveSamplesMutation,
} from '../../api/labOrdersApi';
import { useUndoReceiptMutation } from '../../api/receivingApi';
import { Notice } from '../../components/Notice';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { formatCount } from '../../utils/text';
import { ReceiveOrderCard } from './ReceiveOrderCard';
import { buildReceiptEntry } from './receiveLog';
import { ReceiveSampleCard } from './ReceiveSampleCard';

/**
 * @param {object} props
 * @param {{order: object, sampleId: string | null, receivedSampleIds: string[]}} props.selection
 *   `receivedSampleIds` are the samples of the latest receipt.
 * @param {(changes: object) => void} props.onChange Merges into `selection`.
 * @param {(entry: import('./receiveLog').LogEntry) => void} props.onLog
 */
export function CodeMatchView({ selection, onChange, onLog }) {
  const { sampleId, receivedSampleIds } = selection;
  const orderId = selection.order.id;
  const { currentData: order = selection.order } = useGetLabOrderQuery(
    orderId,
    {
      refetchOnMountOrArgChange: false,
    },
  );
  const findSample = id => order.samples.find(item => item.id === id);
  const getCode = ids => (ids.length === 1 ? findSample(ids[0]) : order).code;
  const sample = findSample(sampleId);

  const [receiveSamples, receipt] = useMutationRunner(
    useReceiveSamplesMutation(),
    { onRetry: ({ sampleIds }) => handleReceive(sampleIds) },
  );
  const [undoReceipt, undo] = useMutationRunner(useUndoReceiptMutation(), {
    onSuccess(_order, { sampleIds }) {
      onChange({ receivedSampleIds: [] });
      onLog({
        code: getCode(sampleIds),
        label: 'Receipt undone',
        kind: 'info',
      });
    },
  });

  // Logged after the await, because a scan of another order unmounts this view.
  async function handleReceive(sampleIds) {
    const outcome = await receiveSamples({ orderId, sampleIds });
    const entry = buildReceiptEntry(getCode(sampleIds), outcome);
    onLog(entry);
    if (outcome.data) {
      onChange({
        sampleId: sampleIds.length === 1 ? sampleIds[0] : null,
        receivedSampleIds: outcome.data.receivedSampleIds,
      });
    }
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
          order={order}
          isNewReceipt={receivedSampleIds.includes(sample.id)}
          isReceiving={receipt.isLoading}
          isUndoing={undo.isLoading}
          onReceive={() => handleReceive([sample.id])}
          onUndo={() => undoReceipt({ orderId, sampleIds: [sample.id] })}
        />
      )}
      {!sample && receivedSampleIds.length > 0 && (
        <Notice
          tone="green"
          icon={CircleCheck}
          message={`${formatCount(receivedSampleIds.length, 'sample')} received`}
          action={{
            label: 'Undo receipt',
            isLoading: undo.isLoading,
            onPress: () =>
              undoReceipt({ orderId, sampleIds: receivedSampleIds }),
          }}
        />
      )}
      {order.notes !== '' && (
        <Notice title="Customer’s notes" message={order.notes} />
      )}
      <ReceiveOrderCard
        order={order}
        selectedSampleId={sampleId}
        isReceiving={receipt.isLoading}
        onSelect={id => onChange({ sampleId: id })}
        onReceive={handleReceive}
      />
    </>
  );
}
