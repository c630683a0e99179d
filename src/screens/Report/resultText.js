import { formatEnumValue, formatFlag } from '../../utils/labels';

/** The label of an `OutcomeCount`: a flag, "No flag", "Not tested" or "Not final". */
export const formatOutcome = formatEnumValue;

/** "Range 44–159", "Reference: Negative ≤ 0.39", or '' without a reference. */
export function formatReference({ refLow, refHigh, referenceText }) {
  if (referenceText === '') {
    return '';
  }
  return refLow === null && refHigh === null
    ? `Reference: ${referenceText}`
    : `Range ${referenceText}`;
}

/** False for a value such as "Positive", which its flag badge already shows. */
export function hasDistinctValue({ value, flag }) {
  return value !== null && (flag === null || value !== formatFlag(flag));
}
