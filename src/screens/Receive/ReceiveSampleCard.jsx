import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatShortDateTime } from '../../utils/dates';
import { LabSampleRow } from '../LabOrder/LabSampleRow';
import { OPEN_STATUSES } from '../LabOrder/labSamples';
import { CorrectSampleSheet } from './CorrectSampleSheet';

/** @param {{isNewReceipt: boolean}} props `isNewReceipt` is true when the latest receipt included `sample`. */
export function ReceiveSampleCard({
  sample,
  order,
  isNewReceipt,
  isReceiving,
  isUndoing,
  onReceive,
  onUndo,
}) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  // Holds the sample, so that a scan cannot switch the open sheet to another one.
  const [correction, setCorrection] = useState({ sample, isVisible: false });
  const tone = isNewReceipt ? 'green' : 'amber';
  const isOpen = !order.editRefusal && OPEN_STATUSES.includes(sample.status);

  return (
    <Card style={tw.style('gap-2', isOpen && 'pb-1')}>
      <LabSampleRow sample={sample} style={tw`py-0`} />
      {sample.receivedAt && (
        <View style={tw`flex-row items-center gap-2`}>
          <Icon icon={CircleCheck} tone={tone} />
          <AppText weight="semibold" tone={tone} style={tw`flex-1`}>
            {`${isNewReceipt ? 'Received' : 'Already received'} on ${formatShortDateTime(sample.receivedAt)}`}
          </AppText>
        </View>
      )}
      {!sample.receivedAt && !order.receiveRefusal && (
        <Button
          label="Mark received"
          isLoading={isReceiving}
          isDisabled={isOffline}
          onPress={onReceive}
        />
      )}
      {isOpen && (
        <View style={tw`-mt-1 flex-row flex-wrap justify-between gap-x-6`}>
          {sample.resultCount === 0 && (
            <Button
              label="Undo receipt"
              variant="link"
              isLoading={isUndoing}
              isDisabled={isOffline}
              onPress={onUndo}
              style={tw`min-h-12`}
            />
          )}
          <Button
            label="Correct sample"
            variant="link"
            isDisabled={isOffline}
            onPress={() => setCorrection({ sample, isVisible: true })}
            style={tw`min-h-12`}
          />
        </View>
      )}
      <CorrectSampleSheet
        {...correction}
        orderId={order.id}
        onClose={() => setCorrection({ ...correction, isVisible: false })}
      />
    </Card>
  );
}
