import { formatSampleIndexes } from '../../../src/screens/LabOrder/formatSampleIndexes';

test.each([
  [[4], 'S4'],
  [[1, 2, 3, 7, 9, 10], 'S1–S3, S7, S9–S10'],
])('formats %j as %s', (indexes, expectedText) => {
  expect(formatSampleIndexes(indexes)).toBe(expectedText);
});
