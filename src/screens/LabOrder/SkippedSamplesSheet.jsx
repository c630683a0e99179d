import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../utils/text';
import { formatSampleIndexes } from './formatSampleIndexes';

/** @param {{title: string, skipped: import('../../api/generated/schemas').SkippedSamples[], onClose: () => void}} props */
export function SkippedSamplesSheet({ title, skipped, onClose }) {
  const skippedCount = skipped.flatMap(group => group.sampleIndexes).length;
  return (
    <BottomSheet
      isVisible
      title={title}
      message={`${formatCount(skippedCount, 'sample')} skipped:`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        {skipped.map(({ sampleIndexes, reason }) => (
          <ListRow
            key={reason}
            title={formatSampleIndexes(sampleIndexes)}
            subtitle={reason}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
