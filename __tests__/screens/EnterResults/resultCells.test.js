import { getFinaliseRefusal } from '../../../src/screens/EnterResults/resultCells';

const REQUIRED = { isRequired: true, value: '', notTestedReason: null };
const OPTIONAL = { ...REQUIRED, isRequired: false };

it.each([
  ['two empty required fields', [REQUIRED, REQUIRED], '2 values still needed'],
  ['an empty optional field', [{ ...REQUIRED, value: '0' }, OPTIONAL], null],
  [
    'a field marked not tested',
    [{ ...REQUIRED, notTestedReason: 'Clotted' }],
    null,
  ],
  ['no value at all', [OPTIONAL], 'Enter at least one value'],
  [
    'a refused value',
    [{ ...OPTIONAL, value: 'x', draft: { error: {} } }],
    '1 value not saved',
  ],
])('returns the finalise refusal for %s', (_name, cells, expectedRefusal) => {
  expect(getFinaliseRefusal(cells)).toBe(expectedRefusal);
});
