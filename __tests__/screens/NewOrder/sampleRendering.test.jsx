import { fireEvent, screen } from '@testing-library/react-native';
import { CLIENT } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  flushRequests,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';
import { useDraftError } from '../../../src/screens/NewOrder/useDraftField';

// SampleRow calls useDraftError once per render, with a key that names its sample.
jest.mock('../../../src/screens/NewOrder/useDraftField', () => {
  const hooks = jest.requireActual(
    '../../../src/screens/NewOrder/useDraftField',
  );
  return { ...hooks, useDraftError: jest.fn(hooks.useDraftError) };
});

function countRenderedRows() {
  const keys = useDraftError.mock.calls.map(([key]) => key);
  return new Set(keys.filter(key => key.endsWith('.animalRef'))).size;
}

beforeEach(async () => {
  const { clipboard } = await startApp({
    api: createFakeLab().api,
    user: CLIENT,
  });
  clipboard.setString(
    Array.from({ length: 200 }, (_, index) => `UK${700001 + index}`).join('\n'),
  );
  await pressControl('Orders', 'tab');
  fireEvent.press(screen.getAllByRole('button', { name: 'New order' }).at(-1));
  await flushRequests();
  await pressControl('Continue');
  await pressControl('Paste');
  await pressControl('Add 200 animals');
  useDraftError.mockClear();
});

it('re-renders no row while a new ID is typed', async () => {
  await enterText('Animal ID or lot', 'Daisy');
  expect(countRenderedRows()).toBe(0);
});

it('re-renders only the edited row', async () => {
  await pressControl('Edit S2, UK700002');
  await enterText('Animal ID', 'Daisy');
  await pressControl('Save');
  expect(
    screen.getByRole('button', { name: 'Edit S2, Daisy' }),
  ).toBeOnTheScreen();
  expect(countRenderedRows()).toBe(1);
});
