import { useState } from 'react';
import { useGetCustodySheetQuery } from '../../api/custodyApi';
import { PickerSheet } from '../../components/PickerSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { CustodyTrail } from './CustodyTrail';
import { SampleSelector } from './SampleSelector';

export function CustodyScreen({ navigation, route }) {
  const { orderId, sampleIndex = 1 } = route.params;
  const query = useGetCustodySheetQuery({ orderId, sampleIndex });
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // `data` outlasts a change of `sampleIndex`, so the picker keeps its options while it closes.
  const options = (query.data?.samples ?? []).map(sample => ({
    value: sample.index,
    label: sample.animalRef,
    subtitle: sample.code,
  }));

  return (
    <Screen>
      <ScreenHeader title="Chain of custody" />
      <QueryView query={query}>
        {({ sample, samples, events }) => (
          <ScrollScreen {...pullToRefresh}>
            <SampleSelector
              sample={sample}
              sampleCount={samples.length}
              onPress={() => setIsPickerVisible(true)}
            />
            <CustodyTrail events={events} />
          </ScrollScreen>
        )}
      </QueryView>
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title="Choose a sample"
        searchPlaceholder="Animal ID or sample code"
        options={options}
        value={sampleIndex}
        onChange={index => navigation.setParams({ sampleIndex: index })}
      />
    </Screen>
  );
}
