export const OPEN_STATUSES = ['received', 'processing'];

/** Returns the first sample that takes results after `samples[currentIndex]`, wrapping around. */
export function findNextOpenSample(samples, currentIndex = -1) {
  return [
    ...samples.slice(currentIndex + 1),
    ...samples.slice(0, Math.max(currentIndex, 0)),
  ].find(sample => OPEN_STATUSES.includes(sample.status));
}
