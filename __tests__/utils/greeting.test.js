import { formatGreeting } from '../../src/utils/greeting';

it.each([
  [11, 'Good morning, Marta'],
  [12, 'Good afternoon, Marta'],
  [18, 'Good evening, Marta'],
])('greets by first name at hour %i', (hour, expected) => {
  expect(formatGreeting('Marta Vidal', new Date(2026, 0, 7, hour))).toBe(
    expected,
  );
});

it('keeps a name that starts with an honorific whole', () => {
  expect(formatGreeting('Dr. Vidal', new Date(2026, 0, 7, 9))).toBe(
    'Good morning, Dr. Vidal',
  );
});
