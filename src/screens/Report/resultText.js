import { FLAG_TONES } from '../../theme/tones';
import { formatEnumValue, formatFlag } from '../../utils/labels';
import { formatCount } from '../../utils/text';

/** The label of an `OutcomeCount`: a flag, "No flag", "Not tested" or "Not final". */
export const formatOutcome = formatEnumValue;

/** "2 high". Without any flag, "2 results": "2 no flag" would play down a value such as "Resistant". */
export function formatOutcomeCount({ outcome, count }, allCounts) {
  const hasFlags = allCounts.some(item => item.outcome in FLAG_TONES);
  return outcome === 'no_flag' && !hasFlags
    ? formatCount(count, 'result')
    : `${count} ${formatOutcome(outcome).toLowerCase()}`;
}

/** False for a result with flag bands, or with no reference at all. */
export function hasReferenceRange({ refLow, refHigh }) {
  return refLow !== null || refHigh !== null;
}

/** "Range 44–159", "Reference: Negative ≤ 0.39", or '' without a reference. */
export function formatReference(result) {
  const { referenceText } = result;
  if (referenceText === '') {
    return '';
  }
  return hasReferenceRange(result)
    ? `Range ${referenceText}`
    : `Reference: ${referenceText}`;
}

/** "Urea (mmol/L)". A name such as "S/P ratio" already has its unit. */
export function formatNameWithUnit(name, unit) {
  const hasUnit = unit === '' || ` ${name} `.includes(` ${unit} `);
  return hasUnit ? name : `${name} (${unit})`;
}

/** False for a value such as "Positive", which its flag badge already shows. */
export function hasDistinctValue({ value, flag }) {
  return value !== null && (flag === null || value !== formatFlag(flag));
}
