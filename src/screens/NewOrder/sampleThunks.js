import {
  errorsFound,
  fieldChanged,
  getActiveGroup,
  sampleRemoved,
  sampleRestored,
  samplesAdded,
  selectDraft,
  STEP,
} from '../../store/orderDraftSlice';
import { findGroupErrors } from './draftValidation';
import { buildSampleRows } from './sampleRows';
import { findCapacityError, parseAnimalRef } from './sampleRules';

/** Thunk that moves the typed text into the samples. Returns false when it is refused, which keeps the text. */
export function commitAnimalInput() {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft.animalInput.trim() === '') {
      return true;
    }
    const { animalRef, error } = parseAnimalRef(draft.animalInput);
    const capacityError = findCapacityError(draft, 1);
    const message = capacityError
      ? `${capacityError} Clear this field to continue.`
      : error;
    if (message) {
      dispatch(
        errorsFound([{ step: STEP.samples, key: 'animalInput', message }]),
      );
      return false;
    }
    dispatch(samplesAdded([{ animalRef }]));
    dispatch(fieldChanged({ field: 'animalInput', value: '' }));
    return true;
  };
}

/** Thunk that adds the typed text and records the errors of the samples step. Returns whether there are none. */
export function validateSamples() {
  return (dispatch, getState) => {
    if (!dispatch(commitAnimalInput())) {
      return false;
    }
    const errors = findGroupErrors(selectDraft(getState()));
    if (errors.length > 0) {
      dispatch(errorsFound(errors));
    }
    return errors.length === 0;
  };
}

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
