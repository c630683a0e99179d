import { normalizeAnimalRef } from './sampleRules';

export function formatTubeLabel(sampleIndex) {
  return `S${sampleIndex + 1}`;
}

/**
 * The samples of one group, each with its `tubeLabel` in the whole order.
 * `repeatedTubeLabel` names the group's first tube with the same animal ID,
 * ignoring case and spaces.
 */
export function buildSampleRows(samples, groupId) {
  const firstTubeLabels = new Map();
  return samples.flatMap((sample, index) => {
    if (sample.groupId !== groupId) {
      return [];
    }
    const tubeLabel = formatTubeLabel(index);
    const normalizedRef = normalizeAnimalRef(sample.animalRef);
    const repeatedTubeLabel = firstTubeLabels.get(normalizedRef);
    firstTubeLabels.set(normalizedRef, repeatedTubeLabel ?? tubeLabel);
    return [{ ...sample, tubeLabel, repeatedTubeLabel }];
  });
}
