import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatShortDateTime } from '../../utils/dates';
import { LabSampleRow } from '../LabOrder/LabSampleRow';

/** @param {{isNewReceipt: boolean}} props `isNewReceipt` is true when this look-up led to the receipt. */
export function ReceiveSampleCard({
  sample,
  canReceive,
  isNewReceipt,
  isReceiving,
  onReceive,
}) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Card style={tw`gap-3`}>
      <LabSampleRow sample={sample} style={tw`py-0`} />
      {sample.receivedAt && (
        <Notice
          tone={isNewReceipt ? 'green' : 'amber'}
          icon={CircleCheck}
          message={`${isNewReceipt ? 'Received' : 'Already received'} on ${formatShortDateTime(sample.receivedAt)}`}
        />
      )}
      {!sample.receivedAt && canReceive && (
        <Button
          label="Mark received"
          isLoading={isReceiving}
          isDisabled={isOffline}
          onPress={onReceive}
        />
      )}
    </Card>
  );
}
