import { AppText } from '../../components/AppText';

const MAX_LISTED_COUNT = 3;

/** Names the animal IDs that a search matched. Renders nothing without any. */
export function MatchedAnimals({ animalRefs = [] }) {
  if (animalRefs.length === 0) {
    return null;
  }
  const listedRefs = animalRefs.slice(0, MAX_LISTED_COUNT).join(', ');
  const remainingCount = animalRefs.length - MAX_LISTED_COUNT;
  const suffix = remainingCount > 0 ? ` and ${remainingCount} more` : '';
  return (
    <AppText variant="caption" weight="medium" tone="primary">
      {`Matches ${listedRefs}${suffix}`}
    </AppText>
  );
}
