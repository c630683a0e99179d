/** "7%". Rounding never turns some positives into "0%" or "100%". */
export function formatPositiveShare({ positiveCount, sampleCount }) {
  const percentage = Math.round((100 * positiveCount) / sampleCount);
  if (percentage === 0 && positiveCount > 0) {
    return '<1%';
  }
  return percentage === 100 && positiveCount < sampleCount
    ? '>99%'
    : `${percentage}%`;
}

/** "4 of 60 positive" */
export function formatPositiveCount({ positiveCount, sampleCount }) {
  return `${positiveCount} of ${sampleCount} positive`;
}
