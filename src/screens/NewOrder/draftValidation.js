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

/**
 * @typedef {object} DraftError
 * @property {number} step
 * @property {string} key Its key in the draft's `errors`.
 * @property {string} message
 * @property {number} [groupId]
 */

const MAX_SAMPLE_COUNT = getLengthLimits(
  vOrderRequest.entries.samples,
).maxLength;
const NO_ANIMAL_MESSAGE = 'Add at least one animal or lot.';

const animalRefSchema = buildRequiredTextSchema(
  vSampleRequest.entries.animalRef,
  NO_ANIMAL_MESSAGE,
);

const groupSchema = v.object({
  sampleType: v.string('Choose a sample type.'),
  analysisCodes: buildListSchema(
    vSampleRequest.entries.analysisCodes,
    v.string(),
    'Choose at least one analysis.',
  ),
  samples: v.pipe(v.array(v.unknown()), v.nonEmpty(NO_ANIMAL_MESSAGE)),
});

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
    const { animalInput, samples } = selectDraft(getState());
    if (animalInput.trim() === '') {
      return true;
    }
    const { output, issues } = v.safeParse(
      animalRefSchema,
      animalInput.replace(/\s+/g, ' '),
    );
    const message =
      samples.length >= MAX_SAMPLE_COUNT
        ? `An order holds at most ${MAX_SAMPLE_COUNT} samples. Clear this field and put the rest in a second order.`
        : issues?.[0].message;
    if (message) {
      dispatch(
        errorsFound([{ step: STEP.samples, key: 'animalInput', message }]),
      );
      return false;
    }
    dispatch(samplesAdded([{ animalRef: output }]));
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
