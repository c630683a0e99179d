import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { isFlaggedResult, isFlaggedSample } from './resultFlags';

function buildLabels(samples) {
  if (samples.length > 1) {
    const flaggedCount = samples.filter(isFlaggedSample).length;
    return {
      all: `All samples ${samples.length}`,
      flagged: `Flagged ${flaggedCount}`,
    };
  }
  const [{ results }] = samples;
  const flaggedResults = results.filter(isFlaggedResult);
  const isRangeOnly = flaggedResults.every(
    ({ flag }) => flag === 'low' || flag === 'high',
  );
  return {
    all: `All results ${results.length}`,
    flagged: `${isRangeOnly ? 'Out of range' : 'Flagged'} ${flaggedResults.length}`,
  };
}

export function ResultFilter({ samples, isFlaggedOnly, onChange }) {
  const labels = buildLabels(samples);
  const allChip = (
    <Chip
      key="all"
      label={labels.all}
      isSelected={!isFlaggedOnly}
      onPress={() => onChange(false)}
    />
  );
  const flaggedChip = (
    <Chip
      key="flagged"
      label={labels.flagged}
      isSelected={isFlaggedOnly}
      onPress={() => onChange(true)}
    />
  );
  return (
    <ChipRow isWrapping>
      {samples.length > 1 ? [flaggedChip, allChip] : [allChip, flaggedChip]}
    </ChipRow>
  );
}
