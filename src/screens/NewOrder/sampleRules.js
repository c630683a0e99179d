import * as v from 'valibot';
import {
  buildRequiredTextSchema,
  getLengthLimits,
} from '../../api/formSchemas';
import { vOrderRequest, vSampleRequest } from '../../api/generated/schemas';
import { formatCount } from '../../utils/text';

export const MAX_SAMPLE_COUNT = getLengthLimits(
  vOrderRequest.entries.samples,
).maxLength;
export const MAX_ANIMAL_REF_LENGTH = getLengthLimits(
  vSampleRequest.entries.animalRef,
).maxLength;
const SCIENTIFIC_NOTATION = /^(\d([.,]\d+)?e\+\d+|\d[.,]\d+e\d+)$/i;
const SPREADSHEET_ERROR = /^#(#+|N\/A|(REF|VALUE|NAME|NUM|DIV\/0)[!?])$/i;
const PUNCTUATION_ONLY = /^[\s.,;:?*=_–—-]+$/;

const animalRefSchema = buildRequiredTextSchema(
  vSampleRequest.entries.animalRef,
  'Enter an animal ID or lot.',
);

export function normalizeAnimalRef(animalRef) {
  return animalRef.replace(/\s/g, '').toLowerCase();
}

export function isScientificNotation(text) {
  return SCIENTIFIC_NOTATION.test(text);
}

/** The reason for the user why `animalRef` cannot be added, or null. */
export function findRefusalCause(animalRef) {
  if (animalRef === '') {
    return 'There is no ID in this column.';
  }
  if (isScientificNotation(animalRef)) {
    return `A spreadsheet has shortened “${animalRef}” and lost its digits. Format the column as text, and enter the full ID.`;
  }
  if (animalRef.length > MAX_ANIMAL_REF_LENGTH) {
    return `“${animalRef.slice(0, 20)}…” is longer than ${MAX_ANIMAL_REF_LENGTH} characters.`;
  }
  if (SPREADSHEET_ERROR.test(animalRef) || PUNCTUATION_ONLY.test(animalRef)) {
    return `“${animalRef}” is not an ID.`;
  }
  return null;
}

/** Returns `{ animalRef }` with its whitespace normalised, or `{ error }`. */
export function parseAnimalRef(text) {
  const { output: animalRef, issues } = v.safeParse(
    animalRefSchema,
    text.replace(/\s+/g, ' '),
  );
  const error = issues?.[0].message ?? findRefusalCause(animalRef);
  return error ? { error } : { animalRef };
}

/** The reason for the user why `count` samples do not fit in the order, or null. */
export function findCapacityCause(count, remainingCount) {
  if (count <= remainingCount) {
    return null;
  }
  if (remainingCount <= 0) {
    return 'This order is full. Put these in a second order.';
  }
  return `This order has room for ${formatCount(remainingCount, 'more sample')}, not ${count}. Split them between two orders.`;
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
