/** Returns a copy of `values` with `value` removed if present, and appended otherwise. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(item => item !== value)
    : [...values, value];
}
