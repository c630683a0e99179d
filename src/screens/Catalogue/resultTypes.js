export const RESULT_TYPE_OPTIONS = [
  { value: 'numeric', label: 'Number' },
  { value: 'choice', label: 'Choice' },
  { value: 'text', label: 'Text' },
];

export function formatResultType(resultType) {
  return RESULT_TYPE_OPTIONS.find(({ value }) => value === resultType).label;
}
