import { layoutHistogram } from '../../../src/components/charts/histogramLayout';

function listTickLabels(bin) {
  const histogram = { bins: [{ ...bin, count: 1 }], cutoffs: [] };
  return layoutHistogram(histogram, 300).ticks.map(tick => tick.label);
}

test('labels the axis with the decimal places of the values', () => {
  expect(listTickLabels({ start: 0, end: 0.6, label: '0.00–0.59' })).toEqual([
    '0.00',
    '0.20',
    '0.40',
    '0.60',
  ]);
});

test('has no fractional tick for whole-number values', () => {
  expect(listTickLabels({ start: 0, end: 2, label: '0–1' })).toEqual([
    '0',
    '1',
    '2',
  ]);
});
