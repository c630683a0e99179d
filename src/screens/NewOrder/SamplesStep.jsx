import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import {
  groupAdded,
  groupSelected,
  STEP,
  stepOpened,
} from '../../store/orderDraftSlice';
import { AnimalEntry } from './AnimalEntry';
import { AnimalSourceSheets } from './AnimalSourceSheets';
import { GroupBar } from './GroupBar';
import { GroupPickers } from './GroupPickers';
import { GroupSettings } from './GroupSettings';
import { OrderTotals } from './OrderTotals';
import { SampleEditSheet } from './SampleEditSheet';
import { SampleRow } from './SampleRow';
import { buildSampleRows } from './sampleRows';
import { commitAnimalInput, validateSamples } from './sampleThunks';
import { useDraftField } from './useDraftField';

function renderScrollComponent(scrollProps) {
  return <ScrollScreen {...scrollProps} />;
}

export function SamplesStep({ farms, analyses }) {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const [openPicker, setOpenPicker] = useState(null);
  const [animalSource, setAnimalSource] = useState(null);
  const [editedSampleId, setEditedSampleId] = useState(null);
  const farmId = useDraftField('farmId');
  const samples = useDraftField('samples');
  const groupId = useDraftField('activeGroupId');
  const removedAnalysisNames = useDraftField('removedAnalysisNames');
  const rows = useMemo(
    () => buildSampleRows(samples, groupId),
    [samples, groupId],
  );
  const editedRow = rows.find(row => row.id === editedSampleId);
  const farmSpecies = farms.find(farm => farm.id === farmId)?.species ?? [];

  function renderRow({ item }) {
    return (
      <SampleRow
        id={item.id}
        tubeLabel={item.tubeLabel}
        animalRef={item.animalRef}
        repeatedTubeLabel={item.repeatedTubeLabel}
        onEdit={setEditedSampleId}
      />
    );
  }

  function scrollToTop() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  // Typed text belongs to the group that is being left.
  function switchGroup(action) {
    if (dispatch(commitAnimalInput())) {
      dispatch(action);
    }
    scrollToTop();
  }

  function handleContinue() {
    if (dispatch(validateSamples())) {
      dispatch(stepOpened(STEP.dispatch));
    } else {
      scrollToTop();
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        renderScrollComponent={renderScrollComponent}
        // Clipping the header would take the focus from its field.
        removeClippedSubviews={false}
        contentContainerStyle={tw`gap-0`}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            {removedAnalysisNames.length > 0 && (
              <Notice
                tone="amber"
                icon={TriangleAlert}
                title={`No longer offered: ${removedAnalysisNames.join(', ')}`}
                message="Left out of this order. Check the analyses before you continue."
              />
            )}
            <GroupBar onSelect={id => switchGroup(groupSelected(id))} />
            <GroupSettings
              farmSpecies={farmSpecies}
              analyses={analyses}
              onOpenPicker={setOpenPicker}
            />
            <AnimalEntry rows={rows} onOpenSource={setAnimalSource} />
          </View>
        }
        ListFooterComponent={
          <>
            <Card style={tw`rounded-t-none border-t-0 p-0 pt-4`} />
            {rows.length > 0 && (
              <View style={tw`mt-3 gap-1.5`}>
                <Button
                  label="Add another group"
                  icon={Plus}
                  variant="secondary"
                  onPress={() => switchGroup(groupAdded())}
                />
                <AppText variant="caption" tone="muted" style={tw`text-center`}>
                  For another species, sample type or set of analyses. Tap a
                  sample to change only that one.
                </AppText>
              </View>
            )}
          </>
        }
      />
      <ActionBar note={<OrderTotals analyses={analyses} />}>
        <Button label="Continue" onPress={handleContinue} />
      </ActionBar>
      <AnimalSourceSheets
        source={animalSource}
        rows={rows}
        onClose={() => setAnimalSource(null)}
      />
      {editedRow && (
        <SampleEditSheet
          row={editedRow}
          analyses={analyses}
          onClose={() => setEditedSampleId(null)}
        />
      )}
      <GroupPickers
        analyses={analyses}
        openPicker={openPicker}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
