import { formatOrderStatus, formatSampleType } from '../../src/utils/labels';

it.each([
  ['edta_blood', 'EDTA blood'],
  ['bulk_tank_milk', 'Bulk tank milk'],
])('formats the sample type %s as %s', (sampleType, expected) => {
  expect(formatSampleType(sampleType)).toBe(expected);
});

it('labels an order awaiting approval as Pending', () => {
  expect(formatOrderStatus('awaiting_approval')).toBe('Pending');
});
