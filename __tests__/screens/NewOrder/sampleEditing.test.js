import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { buildOrderRequest } from '../../../src/screens/NewOrder/orderRequest';
import {
  addAnimals,
  addScannedAnimal,
  commitAnimalInput,
  removeSample,
  restoreSample,
} from '../../../src/screens/NewOrder/sampleThunks';
import {
  activeGroupChanged,
  draftOpened,
  farmSelected,
  fieldChanged,
  orderDraftSlice,
  sampleAnalysesChanged,
  sampleRenamed,
  samplesAdded,
  selectDraft,
} from '../../../src/store/orderDraftSlice';

function createDraft(sampleCount) {
  const { dispatch, getState } = configureStore({
    reducer: combineSlices(orderDraftSlice),
  });
  const getDraft = () => selectDraft(getState());
  dispatch(farmSelected({ id: 'farm-1', species: ['cattle'] }));
  dispatch(activeGroupChanged({ sampleType: 'serum', analysisCodes: ['A'] }));
  dispatch(
    samplesAdded(
      Array.from({ length: sampleCount }, (_, index) => ({
        animalRef: `Cow ${index + 1}`,
        animalId: `animal-${index + 1}`,
      })),
    ),
  );
  return {
    dispatch,
    getDraft,
    sampleId: getDraft().samples[0]?.id,
    getSamples: () => buildOrderRequest(getDraft()).samples,
  };
}

it('refuses typed scientific notation and keeps the text', () => {
  const { dispatch, getDraft } = createDraft(0);
  dispatch(fieldChanged({ field: 'animalInput', value: '9.82E+14' }));
  dispatch(commitAnimalInput());
  expect(getDraft()).toMatchObject({
    samples: [],
    animalInput: '9.82E+14',
    errors: { animalInput: expect.stringContaining('lost its digits') },
  });
});

it('ignores a scan of an added animal in another letter case', () => {
  const { dispatch, getSamples } = createDraft(2);
  expect(dispatch(addScannedAnimal('COW2'))).toEqual({
    status: 'repeated',
    message: 'COW2 is S2',
  });
  expect(getSamples()).toHaveLength(2);
});

it('refuses the 201st scan', () => {
  const { dispatch, getSamples } = createDraft(200);
  expect(dispatch(addScannedAnimal('Daisy')).status).toBe('refused');
  expect(getSamples()).toHaveLength(200);
});

it('adds nothing from a list that exceeds the limit', () => {
  const { dispatch, getSamples } = createDraft(199);
  const error = dispatch(addAnimals([{ animalRef: 'A' }, { animalRef: 'B' }]));
  expect(error).toMatch('at most 200 samples');
  expect(getSamples()).toHaveLength(199);
});

it('restores a removed sample at its index', () => {
  const { dispatch, getSamples, sampleId } = createDraft(3);
  const expectedSamples = getSamples();
  dispatch(restoreSample(dispatch(removeSample(sampleId))));
  expect(getSamples()).toEqual(expectedSamples);
});

it.each([
  ['fills the order', samplesAdded([{ animalRef: 'Daisy' }])],
  ['changes the species', activeGroupChanged({ species: 'sheep' })],
  ['replaces the draft', draftOpened({ ownerId: 'user-2' })],
])('refuses an undo after an action that %s', (_name, action) => {
  const { dispatch, getDraft, sampleId } = createDraft(200);
  const removal = dispatch(removeSample(sampleId));
  dispatch(action);
  const expectedDraft = getDraft();
  expect(dispatch(restoreSample(removal))).toEqual(expect.any(String));
  expect(getDraft()).toBe(expectedDraft);
});

it.each([
  ['Cow 9', undefined],
  ['Cow 1', 'animal-1'],
])('saving the ID %s leaves animalId %s', (animalRef, animalId) => {
  const { dispatch, getSamples, sampleId } = createDraft(1);
  dispatch(sampleRenamed({ sampleId, animalRef }));
  expect(getSamples()).toMatchObject([{ animalRef, animalId }]);
});

it.each([
  ['farm', farmSelected({ id: 'farm-2', species: ['cattle'] })],
  ['species', activeGroupChanged({ species: 'sheep' })],
])('drops animalId when the %s changes', (_name, action) => {
  const { dispatch, getSamples } = createDraft(1);
  dispatch(action);
  expect(getSamples()[0].animalId).toBeUndefined();
});

it("removes a group when its last sample gets another group's analyses", () => {
  const { dispatch, getDraft, sampleId } = createDraft(2);
  const { groups, samples } = getDraft();
  dispatch(sampleAnalysesChanged({ sampleId, analysisCodes: ['B'] }));
  dispatch(sampleAnalysesChanged({ sampleId, analysisCodes: ['A'] }));
  expect(getDraft()).toMatchObject({ groups, samples });
});
