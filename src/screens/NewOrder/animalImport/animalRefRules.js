import { getLengthLimits } from '../../../api/formSchemas';
import { vSampleRequest } from '../../../api/generated/schemas';
import { formatCount } from '../../../utils/text';

const MAX_REF_LENGTH = getLengthLimits(
  vSampleRequest.entries.animalRef,
).maxLength;
const SCIENTIFIC_NOTATION = /^(\d([.,]\d+)?e\+\d+|\d[.,]\d+e\d+)$/i;
const SPREADSHEET_ERROR = /^#(#+|N\/A|(REF|VALUE|NAME|NUM|DIV\/0)[!?])$/i;
const PUNCTUATION_ONLY = /^[\s.,;:?*=_–—-]+$/;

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
  if (animalRef.length > MAX_REF_LENGTH) {
    return `“${animalRef.slice(0, 20)}…” is longer than ${MAX_REF_LENGTH} characters.`;
  }
  if (SPREADSHEET_ERROR.test(animalRef) || PUNCTUATION_ONLY.test(animalRef)) {
    return `“${animalRef}” is not an ID.`;
  }
  return null;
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
