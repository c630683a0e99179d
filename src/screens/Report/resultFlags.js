import { FLAG_TONES } from '../../theme/tones';

/** The most severe first. */
export const ATTENTION_FLAGS = ['positive', 'high', 'low', 'inconclusive'];

export function isFlaggedResult(result) {
  return ATTENTION_FLAGS.includes(result.flag);
}

export function isFlaggedSample(sample) {
  return sample.results.some(isFlaggedResult);
}

/** Returns the key of `colors` for the value of `result`. */
export function getValueTone(result) {
  return isFlaggedResult(result) ? FLAG_TONES[result.flag] : 'ink';
}
