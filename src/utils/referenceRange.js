const OUTER_ZONE_WIDTH = 0.25;
// Keeps a marker off the ends of its zone, so that its zone is never ambiguous.
const MARKER_INSET = 0.03;

/** Maps a distance of 0 to infinity onto 0 to 1. */
function compressDistance(distance, scale) {
  return distance > 0 ? distance / (distance + scale) : 0;
}

function interpolateZone(start, end, fraction) {
  const clampedFraction = Math.min(Math.max(fraction, 0), 1);
  const width = end - start - 2 * MARKER_INSET;
  return start + MARKER_INSET + clampedFraction * width;
}

/**
 * Lays out a result on a bar from 0 to 1. The server's flag selects the marker's zone.
 *
 * @param {object} result A `ResultDetail`.
 * @returns {{bandStart: number, bandEnd: number, markerPosition: number} | null}
 *   Null for a result without a number, a range or a range flag.
 */
export function computeRangeLayout({ numericValue, refLow, refHigh, flag }) {
  if (numericValue === null || (refLow === null && refHigh === null)) {
    return null;
  }
  const low = refLow ?? 0;
  const hasLowZone = low !== 0 || flag === 'low';
  const bandStart = hasLowZone ? OUTER_ZONE_WIDTH : 0;
  const bandEnd = refHigh === null ? 1 : 1 - OUTER_ZONE_WIDTH;
  const span = Math.abs(refHigh === null ? low : refHigh - low) || 1;

  function buildLayout(start, end, fraction) {
    const markerPosition = interpolateZone(start, end, fraction);
    return { bandStart, bandEnd, markerPosition };
  }

  switch (flag) {
    case 'low':
      return buildLayout(
        0,
        bandStart,
        1 - compressDistance(low - numericValue, span),
      );
    case 'high':
      return buildLayout(
        bandEnd,
        1,
        compressDistance(numericValue - refHigh, span),
      );
    case 'normal':
      return buildLayout(
        bandStart,
        bandEnd,
        refHigh === null
          ? compressDistance(numericValue - low, span)
          : (numericValue - low) / span,
      );
    default:
      return null;
  }
}
