import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { removeIncompatibleChoices } from '../../../src/screens/NewOrder/catalogueFilters';
import { mapFieldErrors } from '../../../src/screens/NewOrder/orderRequest';
import { buildSampleRows } from '../../../src/screens/NewOrder/sampleRows';
import {
  commitAnimalInput,
  validateSamples,
} from '../../../src/screens/NewOrder/sampleThunks';
import {
  fieldChanged,
  orderDraftSlice,
  samplesAdded,
  selectDraft,
  STEP,
} from '../../../src/store/orderDraftSlice';

function runWithInput(thunk, value, sampleCount = 0) {
  const store = configureStore({ reducer: combineSlices(orderDraftSlice) });
  store.dispatch(samplesAdded(Array(sampleCount).fill({ animalRef: 'Lot' })));
  store.dispatch(fieldChanged({ field: 'animalInput', value }));
  store.dispatch(thunk());
  return selectDraft(store.getState());
}

it('keeps the leading zeros and inner spaces of an animal ID', () => {
  const { samples } = runWithInput(commitAnimalInput, ' 0042 A ');
  expect(samples).toMatchObject([{ animalRef: '0042 A' }]);
});

it('accepts the 200th sample', () => {
  expect(runWithInput(commitAnimalInput, 'Daisy', 199).samples).toHaveLength(
    200,
  );
});

it('refuses the 201st sample and keeps its text', () => {
  const draft = runWithInput(commitAnimalInput, 'Daisy', 200);
  expect(draft.samples).toHaveLength(200);
  expect(draft.animalInput).toBe('Daisy');
  expect(draft.errors.animalInput).toMatch('at most 200 samples');
});

it('refuses an animal ID above the length limit', () => {
  const { errors } = runWithInput(commitAnimalInput, 'x'.repeat(61));
  expect(errors.animalInput).toBe('Use at most 60 characters.');
});

it('names each missing part of a group', () => {
  expect(Object.values(runWithInput(validateSamples, '').errors)).toEqual([
    'Choose a sample type.',
    'Choose at least one analysis.',
    'Add at least one animal or lot.',
  ]);
});

it('points out a repeat within a group, ignoring case and spaces', () => {
  const samples = [
    { groupId: 2, animalRef: 'UK 12' },
    { groupId: 1, animalRef: 'UK 12' },
    { groupId: 1, animalRef: 'uk12' },
  ];
  expect(buildSampleRows(samples, 1)).toMatchObject([
    { tubeLabel: 'S2', repeatedTubeLabel: undefined },
    { tubeLabel: 'S3', repeatedTubeLabel: 'S2' },
  ]);
});

it('keeps only the analyses that fit the species', () => {
  const analyses = [
    { code: 'BVD', species: ['cattle'], sampleTypes: ['serum'] },
    { code: 'CHEM', species: ['cattle', 'sheep'], sampleTypes: ['serum'] },
  ];
  const group = {
    species: 'sheep',
    sampleType: 'serum',
    analysisCodes: ['BVD', 'CHEM'],
  };
  expect(removeIncompatibleChoices(analyses, group).analysisCodes).toEqual([
    'CHEM',
  ]);
});

it('locates server errors by step and group', () => {
  const draft = { samples: [{ id: 5, groupId: 4 }] };
  const fields = [
    { path: 'dispatchDate', message: 'Too early.' },
    { path: 'samples.0.analysisCodes', message: 'Not offered.' },
  ];
  expect(mapFieldErrors(draft, fields)).toMatchObject([
    { step: STEP.samples, groupId: 4, key: '4.analysisCodes' },
    { step: STEP.dispatch, key: 'dispatchDate' },
  ]);
});
