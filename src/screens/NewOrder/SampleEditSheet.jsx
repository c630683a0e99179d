import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { PickerList } from '../../components/PickerList';
import { TextField } from '../../components/TextField';
import { useToast } from '../../context/ToastContext';
import {
  sampleAnalysesChanged,
  sampleRenamed,
  selectActiveGroup,
  selectDraft,
} from '../../store/orderDraftSlice';
import { listAnalysisOptions } from './catalogueFilters';
import { NO_ANALYSIS_MESSAGE } from './draftValidation';
import { parseAnimalRef } from './sampleRules';

/** Edits the animal ID and the analyses of `row`, a sample of the active group. */
export function SampleEditSheet({ row, analyses, onClose }) {
  const { showToast } = useToast();
  const { dispatch, getState } = useStore();
  const group = useSelector(selectActiveGroup);
  const [text, setText] = useState(row.animalRef);
  const [analysisCodes, setAnalysisCodes] = useState(group.analysisCodes);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { animalRef, error: refError } = parseAnimalRef(text);
  const isAnalysisMissing =
    analysisCodes.length === 0 && group.analysisCodes.length > 0;

  function announceGroupChange() {
    const { groups, samples } = selectDraft(getState());
    const { groupId } = samples.find(({ id }) => id === row.id);
    if (groupId !== group.id) {
      const groupIndex = groups.findIndex(({ id }) => id === groupId);
      showToast({
        message: `${row.tubeLabel} keeps its tube number and is now in Group ${groupIndex + 1}.`,
      });
    }
  }

  function saveSample() {
    setIsSubmitted(true);
    if (refError || isAnalysisMissing) {
      return;
    }
    dispatch(sampleRenamed({ sampleId: row.id, animalRef }));
    dispatch(sampleAnalysesChanged({ sampleId: row.id, analysisCodes }));
    announceGroupChange();
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={`Edit ${row.tubeLabel}`}
      onClose={onClose}
      footer={
        <>
          <FieldError
            message={
              isSubmitted && isAnalysisMissing ? NO_ANALYSIS_MESSAGE : null
            }
          />
          <Button label="Save" onPress={saveSample} />
        </>
      }
    >
      <TextField
        label="Animal ID"
        value={text}
        error={isSubmitted ? refError : undefined}
        hint={row.animalId && 'A different ID counts as a different animal.'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveSample}
      />
      <FieldLabel>Analyses for this sample</FieldLabel>
      <PickerList
        isMultiple
        isSearchable={false}
        options={listAnalysisOptions(analyses, group)}
        value={analysisCodes}
        emptyMessage="Choose a sample type first."
        onChange={setAnalysisCodes}
      />
    </BottomSheet>
  );
}
