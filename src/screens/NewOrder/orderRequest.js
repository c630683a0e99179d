import { STEP } from '../../store/orderDraftSlice';
import { buildGroupError, buildSampleError } from './draftValidation';

const STEPS_BY_FIELD = {
  farmId: STEP.farm,
  dispatchDate: STEP.dispatch,
  notes: STEP.dispatch,
};

/** @param {import('../../store/orderDraftSlice').OrderDraft} draft */
export function buildOrderRequest(draft) {
  const { idempotencyKey, farmId, dispatchDate, notes, groups } = draft;
  const samples = draft.samples.map(
    ({ groupId, animalRef, animalId, isLot }) => {
      const { species, sampleType, analysisCodes } = groups.find(
        group => group.id === groupId,
      );
      return { species, sampleType, analysisCodes, animalRef, animalId, isLot };
    },
  );
  return { idempotencyKey, farmId, dispatchDate, notes: notes.trim(), samples };
}

/**
 * Locates the fields of a 422 in `draft`, omitting paths that have no input.
 *
 * @returns {import('./draftValidation').DraftError[]} Sorted by step.
 */
export function mapFieldErrors(draft, fields) {
  const errors = fields.flatMap(({ path, message }) => {
    const [key, sampleIndex, sampleField] = path.split('.');
    const sample = key === 'samples' && draft.samples[sampleIndex];
    if (!sample) {
      return key in STEPS_BY_FIELD
        ? [{ step: STEPS_BY_FIELD[key], key, message }]
        : [];
    }
    if (sampleField === 'animalRef') {
      return [buildSampleError(sample, message)];
    }
    const groupField =
      sampleField === 'sampleType' ? sampleField : 'analysisCodes';
    return [buildGroupError(sample.groupId, groupField, message)];
  });
  return errors.sort((first, second) => first.step - second.step);
}
