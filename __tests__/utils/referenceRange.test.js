import { buildResult } from '../../dev/testing/reportFixtures';
import { computeRangeLayout } from '../../src/utils/referenceRange';

const computeLayout = overrides => computeRangeLayout(buildResult(overrides));

it.each([
  { numericValue: 44 },
  { numericValue: 159 },
  { numericValue: 0, refLow: null },
  { numericValue: 1e9, refHigh: null },
  { numericValue: 0, refLow: 0, refHigh: 0 },
  { numericValue: -1, refLow: -4, refHigh: 4 },
])('places a normal value inside the band: %j', result => {
  const { bandStart, bandEnd, markerPosition } = computeLayout(result);
  expect(markerPosition).toBeGreaterThan(bandStart);
  expect(markerPosition).toBeLessThan(bandEnd);
});

it.each([
  { numericValue: 160 },
  { numericValue: 1e9 },
  { numericValue: 159, value: '>159' },
  { numericValue: 200, refLow: null },
])('places a high value between the band and the end: %j', result => {
  const { bandEnd, markerPosition } = computeLayout({
    ...result,
    flag: 'high',
  });
  expect(markerPosition).toBeGreaterThan(bandEnd);
  expect(markerPosition).toBeLessThan(1);
});

it.each([
  { numericValue: 43 },
  { numericValue: -1e9 },
  { numericValue: 44, value: '<44' },
  { numericValue: 10, refHigh: null },
])('places a low value between the start and the band: %j', result => {
  const { bandStart, markerPosition } = computeLayout({
    ...result,
    flag: 'low',
  });
  expect(markerPosition).toBeGreaterThan(0);
  expect(markerPosition).toBeLessThan(bandStart);
});

it('omits the zone beyond an open bound', () => {
  expect(computeLayout({ refLow: null }).bandStart).toBe(0);
  expect(computeLayout({ refHigh: null }).bandEnd).toBe(1);
});

it.each([
  { value: '<100', flag: null },
  { refLow: null, refHigh: null, flag: null },
  { value: 'Not detected', numericValue: null },
])('returns null for a result that cannot be placed: %j', result => {
  expect(computeLayout(result)).toBeNull();
});
