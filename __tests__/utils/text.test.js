import {
  formatCount,
  joinDetails,
  matchesSearch,
  preventCodeBreaks,
} from '../../src/utils/text';

it.each([
  [0, '0 samples'],
  [1, '1 sample'],
  [2, '2 samples'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'sample')).toBe(expected);
});

it('skips missing details', () => {
  expect(joinDetails('Dog', null, false, '', 'Serum')).toBe('Dog · Serum');
});

it.each([
  ['', true],
  [' ELISA johnes ', true],
  ["johne's", true],
  ['serologie', true],
  ['johne pcr', false],
])('matches the query "%s": %s', (query, expected) => {
  expect(matchesSearch(query, 'Johne’s ELISA', undefined, 'Sérologie')).toBe(
    expected,
  );
});

it('replaces the hyphens of an order code only', () => {
  expect(preventCodeBreaks('ZL-2027-000123 (Stow-on-the-Wold)')).toBe(
    'ZL\u20112027\u2011000123 (Stow-on-the-Wold)',
  );
});
