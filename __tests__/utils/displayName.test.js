import { getInitials } from '../../src/utils/displayName';

it.each([
  ['Marta Vidal', 'MV'],
  ['ana de la Cruz', 'AC'],
  ['Tom', 'T'],
  ['Dr Priya Nair', 'PN'],
  ['Drew Hall', 'DH'],
])('abbreviates %s to %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
