import { formatSampleType, formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';

export const OPEN_STATUSES = ['received', 'processing'];

/** "Bruno · Dog · Serum" */
export function describeSample({ animalRef, species, sampleType }) {
  return joinDetails(
    animalRef,
    formatSpecies(species),
    formatSampleType(sampleType),
  );
}

/** Returns the first sample that takes results after `samples[currentIndex]`, wrapping around. */
export function findNextOpenSample(samples, currentIndex = -1) {
  return [
    ...samples.slice(currentIndex + 1),
    ...samples.slice(0, Math.max(currentIndex, 0)),
  ].find(sample => OPEN_STATUSES.includes(sample.status));
}
