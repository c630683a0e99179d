import { findNextOpenSample } from '../../../src/screens/LabOrder/labSamples';

it.each([
  ['starts at the first sample', ['received', 'received'], undefined, 0],
  [
    'skips samples that take no results',
    ['received', 'final', 'expected', 'not_tested', 'processing'],
    0,
    4,
  ],
  ['wraps around', ['received', 'processing'], 1, 0],
  ['excludes the current sample', ['final', 'processing'], 1, undefined],
])('findNextOpenSample %s', (_name, statuses, currentIndex, expectedId) => {
  const samples = statuses.map((status, id) => ({ id, status }));

  expect(findNextOpenSample(samples, currentIndex)?.id).toBe(expectedId);
});
