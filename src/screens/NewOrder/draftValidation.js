import * as v from 'valibot';
import {
  buildListSchema,
  buildRequiredTextSchema,
  getLengthLimits,
} from '../../api/formSchemas';
import { vOrderRequest, vSampleRequest } from '../../api/generated/schemas';
import {
  buildErrorKey,
  errorsFound,
  fieldChanged,
  samplesAdded,
  selectDraft,
  STEP,
} from '../../store/orderDraftSlice';
import {
  findCapacityCause,
  findRefusalCause,
} from './animalImport/animalRefRules';

/**
 * @typedef {object} DraftError
 * @property {number} step
 * @property {string} key Its key in the draft's `errors`.
 * @property {string} message
 * @property {number} [groupId]
 */

export const MAX_SAMPLE_COUNT = getLengthLimits(
  vOrderRequest.entries.samples,
).maxLength;
export const MAX_ANIMAL_REF_LENGTH = getLengthLimits(
  vSampleRequest.entries.animalRef,
).maxLength;
export const NO_ANALYSIS_MESSAGE = 'Choose at least one analysis.';
const NO_ANIMAL_MESSAGE = 'Add at least one animal or lot.';

const animalRefSchema = buildRequiredTextSchema(
  vSampleRequest.entries.animalRef,
  'Enter an animal ID or lot.',
);

const groupSchema = v.object({
  sampleType: v.string('Choose a sample type.'),
  analysisCodes: buildListSchema(
    vSampleRequest.entries.analysisCodes,
    v.string(),
    NO_ANALYSIS_MESSAGE,
  ),
  samples: v.pipe(v.array(v.unknown()), v.nonEmpty(NO_ANIMAL_MESSAGE)),
});

/** Returns `{ animalRef }` with its whitespace normalised, or `{ error }`. */
export function parseAnimalRef(text) {
  const { output: animalRef, issues } = v.safeParse(
    animalRefSchema,
    text.replace(/\s+/g, ' '),
  );
  const error = issues?.[0].message ?? findRefusalCause(animalRef);
  return error ? { error } : { animalRef };
}

/** Returns a message if `draft` has no room for `addedCount` more samples, and null otherwise. */
export function findCapacityError(draft, addedCount) {
  const cause = findCapacityCause(
    addedCount,
    MAX_SAMPLE_COUNT - draft.samples.length,
  );
  return (
    cause && `An order holds at most ${MAX_SAMPLE_COUNT} samples. ${cause}`
  );
}

/** @returns {DraftError} */
export function buildGroupError(groupId, field, message) {
  return {
    step: STEP.samples,
    key: buildErrorKey(groupId, field),
    groupId,
    message,
  };
}

/** @returns {DraftError} */
export function buildSampleError(sample, message) {
  return {
    step: STEP.samples,
    key: buildErrorKey(sample.id, 'animalRef'),
    groupId: sample.groupId,
    message,
  };
}

/** @returns {DraftError[]} */
function findGroupErrors({ groups, samples }) {
  return groups.flatMap(group => {
    const { issues = [] } = v.safeParse(groupSchema, {
      ...group,
      samples: samples.filter(sample => sample.groupId === group.id),
    });
    return issues.map(issue =>
      buildGroupError(group.id, issue.path[0].key, issue.message),
    );
  });
}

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
