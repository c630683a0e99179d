import * as v from 'valibot';
import { buildListSchema } from '../../api/formSchemas';
import { vSampleRequest } from '../../api/generated/schemas';
import { buildErrorKey, STEP } from '../../store/orderDraftSlice';

/**
 * @typedef {object} DraftError
 * @property {number} step
 * @property {string} key Its key in the draft's `errors`.
 * @property {string} message
 * @property {number} [groupId]
 */

export const NO_ANALYSIS_MESSAGE = 'Choose at least one analysis.';
const NO_ANIMAL_MESSAGE = 'Add at least one animal or lot.';

const groupSchema = v.object({
  sampleType: v.string('Choose a sample type.'),
  analysisCodes: buildListSchema(
    vSampleRequest.entries.analysisCodes,
    v.string(),
    NO_ANALYSIS_MESSAGE,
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
export function findGroupErrors({ groups, samples }) {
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
