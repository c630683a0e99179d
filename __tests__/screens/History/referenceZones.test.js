import { buildNumericResult } from '../../../dev/testing/historyFixtures';
import {
  describeZone,
  getZones,
} from '../../../src/screens/History/referenceZones';

const BANDED_REFERENCE = {
  refLow: null,
  refHigh: null,
  referenceText: 'Negative ≤ 0.19',
  bands: [
    { flag: 'negative', high: 0.19 },
    { flag: 'inconclusive', low: 0.2, high: 0.29 },
    { flag: 'positive', low: 0.3 },
  ],
};

function describeZones(value, overrides) {
  const point = buildNumericResult(value, overrides);
  return getZones(point).map(zone => describeZone(zone, point));
}

test('names a reference range with the text of the server', () => {
  expect(
    describeZones('1.2', { refLow: 0.6, refHigh: 2, referenceText: '0.6–2.0' }),
  ).toEqual(['Reference range 0.6–2.0']);
});

test.each(['0.50', '>2', '<0.005'])(
  'pads the cut-offs to the analyte’s decimal places beside the value %s',
  value => {
    expect(describeZones(value, BANDED_REFERENCE)).toEqual([
      'Negative up to 0.19',
      'Inconclusive from 0.20 up to 0.29',
      'Positive from 0.30',
    ]);
  },
);

test('does not round a cut-off that has more decimal places than the values', () => {
  const bands = [{ flag: 'positive', low: 0.195 }];
  expect(describeZones('0.50', { ...BANDED_REFERENCE, bands })).toEqual([
    'Positive from 0.195',
  ]);
});

test('names each normal band by its own bounds', () => {
  const bands = [
    { flag: 'normal', high: 199 },
    { flag: 'high', low: 200 },
  ];
  expect(
    describeZones('150', {
      ...BANDED_REFERENCE,
      referenceText: 'Normal ≤ 199',
      bands,
    }),
  ).toEqual(['Normal up to 199', 'High from 200']);
});
