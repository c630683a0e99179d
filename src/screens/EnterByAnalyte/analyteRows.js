/** Returns the index of the first row after `index` that has an input, or -1. */
export function findNextInputIndex(rows, index) {
  return rows.findIndex(
    (row, rowIndex) =>
      rowIndex > index &&
      !row.editRefusal &&
      !row.field.result?.notTestedReason,
  );
}

/** Returns the IDs of the samples that take a result and have none. */
export function getRemainingSampleIds(rows) {
  return rows
    .filter(row => !row.editRefusal && !row.field.result)
    .map(row => row.sample.id);
}
