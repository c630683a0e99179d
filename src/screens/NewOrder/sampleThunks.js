import {
  getActiveGroup,
  sampleRemoved,
  sampleRestored,
  samplesAdded,
  selectDraft,
  STEP,
} from '../../store/orderDraftSlice';
import { findCapacityError, parseAnimalRef } from './draftValidation';
import { buildSampleRows } from './sampleRows';

/** Thunk that adds all of `animals` or none. Returns the refusal's message, or null. */
export function addAnimals(animals) {
  return (dispatch, getState) => {
    const error = findCapacityError(selectDraft(getState()), animals.length);
    if (!error) {
      dispatch(samplesAdded(animals));
    }
    return error;
  };
}

/**
 * Thunk that adds `code` unless the active group has it. Returns
 * `{ status: 'added' | 'repeated' | 'refused', message }`.
 */
export function addScannedAnimal(code) {
  return (dispatch, getState) => {
    const { animalRef, error: refError } = parseAnimalRef(code);
    if (refError) {
      return { status: 'refused', message: refError };
    }
    const { samples, activeGroupId: groupId } = selectDraft(getState());
    const { tubeLabel, repeatedTubeLabel } = buildSampleRows(
      [...samples, { groupId, animalRef }],
      groupId,
    ).pop();
    if (repeatedTubeLabel) {
      return {
        status: 'repeated',
        message: `${animalRef} is ${repeatedTubeLabel}`,
      };
    }
    const error = dispatch(addAnimals([{ animalRef }]));
    return error
      ? { status: 'refused', message: `${animalRef}: ${error}` }
      : { status: 'added', message: `${animalRef} is ${tubeLabel}` };
  };
}

/** Thunk that removes a sample of the active group. Returns the argument of `restoreSample`. */
export function removeSample(sampleId) {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    dispatch(sampleRemoved(sampleId));
    return {
      sample: draft.samples.find(({ id }) => id === sampleId),
      idempotencyKey: draft.idempotencyKey,
      farmId: draft.farmId,
      species: getActiveGroup(draft).species,
    };
  };
}

/** Thunk that undoes `removeSample`. Returns the refusal's message, or null. */
export function restoreSample({ sample, idempotencyKey, farmId, species }) {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    const group = draft.groups.find(({ id }) => id === sample.groupId);
    // From the review step, the request may already be in flight.
    const isRestorable =
      draft.step !== STEP.review &&
      draft.idempotencyKey === idempotencyKey &&
      draft.farmId === farmId &&
      group?.species === species;
    const error = isRestorable
      ? findCapacityError(draft, 1)
      : `The order has changed, so ${sample.animalRef} was not put back.`;
    if (!error) {
      dispatch(sampleRestored(sample));
    }
    return error;
  };
}
