import { FLAG_TONES } from '../../theme/tones';
import { countDecimalPlaces, padDecimals } from '../../utils/decimals';
import { formatFlag } from '../../utils/labels';
import { hasReferenceRange } from '../Report/resultText';
import { getComparator } from './analyteSeries';

/** The point's reference range or, without one, its flag bands. A null bound is open. */
export function getZones(point) {
  const { refLow, refHigh, bands = [] } = point;
  return hasReferenceRange(point)
    ? [{ flag: 'normal', low: refLow, high: refHigh }]
    : bands.map(({ flag, low = null, high = null }) => ({ flag, low, high }));
}

/** Returns a key of `colors`. */
export function getZoneTone({ flag }) {
  return flag === 'normal' || flag === 'negative'
    ? 'primaryTint'
    : `${FLAG_TONES[flag]}Tint`;
}

/** The server writes values and references with the analyte's decimal places, but keeps a limit as typed. */
function getDecimalPlaces(point) {
  const hasLimit = getComparator(point) !== undefined;
  return countDecimalPlaces((hasLimit && point.referenceText) || point.value);
}

/** "Reference range 44–159" or "Inconclusive from 0.20 up to 0.29", for a zone of `point`. */
export function describeZone({ flag, low, high }, point) {
  if (hasReferenceRange(point)) {
    return `Reference range ${point.referenceText}`;
  }
  const decimalPlaces = getDecimalPlaces(point);
  const bounds = [
    low !== null && `from ${padDecimals(low, decimalPlaces)}`,
    high !== null && `up to ${padDecimals(high, decimalPlaces)}`,
  ];
  return [formatFlag(flag), ...bounds].filter(Boolean).join(' ');
}
