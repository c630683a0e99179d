import { formatCount, joinDetails } from '../../utils/text';

/** Splits a preview's values and exclusions into the groups that the filter chips show. */
export function groupItems({ values, exclusions }) {
  return {
    refused: exclusions.filter(exclusion => exclusion.isRefused),
    replacing: values.filter(value => value.replacedValue !== null),
    values,
    skipped: exclusions.filter(exclusion => !exclusion.isRefused),
  };
}

/** Returns what saving would do, or why it is disabled. */
export function describeSave(preview) {
  if (preview.questions.some(question => question.answer === null)) {
    return 'Answer the questions to see the values.';
  }
  const { refused, replacing, values } = groupItems(preview);
  if (values.length === 0) {
    return 'There is no value to save.';
  }
  const sampleCount = new Set(values.map(value => value.sampleIndex)).size;
  return joinDetails(
    formatCount(sampleCount, 'sample'),
    replacing.length > 0 &&
      `replaces ${formatCount(replacing.length, 'saved value')}`,
    refused.length > 0 && `leaves out ${refused.length} refused`,
  );
}
