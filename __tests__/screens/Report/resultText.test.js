import {
  formatNameWithUnit,
  formatOutcomeCount,
} from '../../../src/screens/Report/resultText';

const UNFLAGGED_COUNT = { outcome: 'no_flag', count: 2 };

test('counts the values of an analyte without flags as results', () => {
  expect(formatOutcomeCount(UNFLAGGED_COUNT, [UNFLAGGED_COUNT])).toBe(
    '2 results',
  );
});

test('names unflagged values beside flagged ones', () => {
  const counts = [{ outcome: 'normal', count: 5 }, UNFLAGGED_COUNT];
  expect(formatOutcomeCount(UNFLAGGED_COUNT, counts)).toBe('2 no flag');
});

test.each([
  ['Urea', 'mmol/L', 'Urea (mmol/L)'],
  ['S/P ratio', 'S/P', 'S/P ratio'],
  ['Egg weight', 'g', 'Egg weight (g)'],
  ['Specific gravity', '', 'Specific gravity'],
])('formats "%s" in "%s" as "%s"', (name, unit, expected) => {
  expect(formatNameWithUnit(name, unit)).toBe(expected);
});
