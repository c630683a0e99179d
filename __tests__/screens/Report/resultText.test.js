import { formatNameWithUnit } from '../../../src/screens/Report/resultText';

test.each([
  ['Urea', 'mmol/L', 'Urea (mmol/L)'],
  ['S/P ratio', 'S/P', 'S/P ratio'],
  ['Egg weight', 'g', 'Egg weight (g)'],
  ['Specific gravity', '', 'Specific gravity'],
])('formats "%s" in "%s" as "%s"', (name, unit, expected) => {
  expect(formatNameWithUnit(name, unit)).toBe(expected);
});
