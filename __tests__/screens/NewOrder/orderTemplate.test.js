import { buildTemplateDraft } from '../../../src/screens/NewOrder/orderTemplate';
import { STEP } from '../../../src/store/orderDraftSlice';

const SETTINGS = { species: 'cattle', sampleType: 'serum' };
const TEMPLATE = {
  farmId: 'farm-1',
  analyses: [{ code: 'B', name: 'Brucella' }],
  samples: [
    { ...SETTINGS, analysisCodes: ['A'], animalRef: 'Daisy', animalId: 'a-1' },
    {
      ...SETTINGS,
      analysisCodes: ['A', 'B'],
      animalRef: 'Pen',
      animalId: null,
    },
    { ...SETTINGS, analysisCodes: ['A'], animalRef: 'Bella', animalId: 'a-2' },
  ],
};

function buildDraft(offeredCodes, farmId = 'farm-1') {
  return buildTemplateDraft(TEMPLATE, {
    farms: [{ id: farmId }],
    analyses: offeredCodes.map(code => ({
      code,
      species: ['cattle'],
      sampleTypes: ['serum'],
    })),
  });
}

it('keeps the tube order, groups and identities', () => {
  const { groups, samples } = buildDraft(['A', 'B']);
  expect(samples).toMatchObject([
    { animalRef: 'Daisy', animalId: 'a-1', groupId: groups[0].id },
    { animalRef: 'Pen', isLot: true, groupId: groups[1].id },
    { animalRef: 'Bella', animalId: 'a-2', groupId: groups[0].id },
  ]);
});

it('opens on the dispatch step when everything is still offered', () => {
  expect(buildDraft(['A', 'B']).step).toBe(STEP.dispatch);
});

it('names an analysis that is no longer offered, and opens its group', () => {
  const draft = buildDraft(['A']);
  expect(draft).toMatchObject({
    step: STEP.samples,
    activeGroupId: draft.groups[1].id,
    groups: [{ analysisCodes: ['A'] }, { analysisCodes: ['A'] }],
    removedAnalysisNames: ['Brucella'],
  });
});

it('opens on the farm step when the farm is no longer listed', () => {
  expect(buildDraft(['A', 'B'], 'farm-2').step).toBe(STEP.farm);
});
