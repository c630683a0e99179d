/** "S1–S3, S7" for ascending `indexes` 1, 2, 3 and 7. */
export function formatSampleIndexes(indexes) {
  const starts = indexes.filter((index, i) => indexes[i - 1] !== index - 1);
  const ends = indexes.filter((index, i) => indexes[i + 1] !== index + 1);
  return starts
    .map((start, i) =>
      start === ends[i] ? `S${start}` : `S${start}–S${ends[i]}`,
    )
    .join(', ');
}
