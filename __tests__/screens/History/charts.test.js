import {
  buildHistory,
  buildNumericResult,
} from '../../../dev/testing/historyFixtures';
import { buildResult } from '../../../dev/testing/reportFixtures';
import {
  buildAnalyteSeries,
  groupByUnit,
} from '../../../src/screens/History/analyteSeries';
import { computeHistoryLayout } from '../../../src/screens/History/historyChartLayout';
import { formatPositiveShare } from '../../../src/screens/History/trendText';

const WIDTH = 300;

function computeLayouts(...results) {
  const [{ points }] = buildAnalyteSeries(buildHistory(results));
  return groupByUnit(points).map(group => computeHistoryLayout(group, WIDTH));
}

test('joins no values of different units, or across them', () => {
  const layouts = computeLayouts(
    buildNumericResult('100'),
    buildNumericResult('1.2', { unit: 'mg/dL' }),
    buildNumericResult('110'),
  );

  expect(layouts.map(({ markers }) => markers.length)).toEqual([2, 1]);
  expect(layouts.flatMap(({ segments }) => segments)).toEqual([]);
});

test('breaks the line at a non-numeric result', () => {
  const [{ segments }] = computeLayouts(
    buildNumericResult('30'),
    buildResult({ value: 'Not detected', numericValue: null }),
    buildNumericResult('28'),
  );

  expect(segments).toEqual([]);
});

test('keeps the comparator of a limit', () => {
  const [{ markers }] = computeLayouts(
    buildNumericResult('<20'),
    buildNumericResult('>900'),
  );

  expect(markers.map(marker => marker.comparator)).toEqual(['<', '>']);
});

test('draws each value over its own range', () => {
  const [{ markers, zones }] = computeLayouts(
    buildNumericResult('140'),
    buildNumericResult('140', { refHigh: 125, flag: 'high' }),
  );

  expect(zones.map(({ left, right }) => [left, right])).toEqual([
    [0, WIDTH / 2],
    [WIDTH / 2, WIDTH],
  ]);
  expect(markers[0].y).toBeGreaterThan(zones[0].top);
  expect(markers[1].y).toBeLessThan(zones[1].top);
});

test('centres a single value without a range', () => {
  const [{ markers }] = computeLayouts(
    buildNumericResult('0', { refLow: null, refHigh: null }),
  );

  expect(markers).toMatchObject([{ x: WIDTH / 2, y: 93 }]);
});

test('keeps the band visible beside an extreme outlier', () => {
  const [{ zones }] = computeLayouts(
    buildNumericResult('100'),
    buildNumericResult('98000'),
  );

  expect(zones[0].bottom - zones[0].top).toBeGreaterThan(10);
});

test('labels a value below its marker beside a steep rise', () => {
  const [{ markers, valueLabels }] = computeLayouts(
    ...['50', '60', '400', '70'].map(value => buildNumericResult(value)),
  );

  const label = valueLabels.find(({ text }) => text === '60');
  expect(label.y).toBeGreaterThan(markers[1].y);
});

test.each([
  [0, 200, '0%'],
  [1, 300, '<1%'],
  [4, 60, '7%'],
  [199, 200, '>99%'],
  [200, 200, '100%'],
])('formats %i of %i as %s', (positiveCount, sampleCount, expected) => {
  expect(formatPositiveShare({ positiveCount, sampleCount })).toBe(expected);
});
