import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastProvider } from '../../../src/context/ToastContext';
import { AnimalImportSheet } from '../../../src/screens/NewOrder/animalImport/AnimalImportSheet';
import { AnimalRangeSheet } from '../../../src/screens/NewOrder/animalImport/AnimalRangeSheet';

function renderSheet(Sheet, props) {
  const onAdd = jest.fn();
  render(
    <Sheet remainingCount={200} onAdd={onAdd} onClose={jest.fn()} {...props} />,
    { wrapper: ToastProvider },
  );
  return onAdd;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function submitRange({ name = 'House 3', first = '1', last }) {
  const onAdd = renderSheet(AnimalRangeSheet, { isVisible: true });
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), name);
  fireEvent.changeText(screen.getByLabelText('First number'), first);
  fireEvent.changeText(screen.getByLabelText('Last number'), last);
  await pressButton(/^Add .*sample/);
  return onAdd;
}

it('adds a clean list with one press', async () => {
  const onAdd = renderSheet(AnimalImportSheet, { text: '0042\n42' });
  await pressButton('Add 2 animals');
  expect(onAdd).toHaveBeenCalledWith([
    { animalRef: '0042' },
    { animalRef: '42' },
  ]);
});

it('adds the chosen column', async () => {
  const onAdd = renderSheet(AnimalImportSheet, {
    text: 'EID,VID\n982000123456789,0042',
  });
  await pressButton('VID');
  await pressButton('Add 1 animal');
  expect(onAdd).toHaveBeenCalledWith([{ animalRef: '0042' }]);
});

it('disables adding while a question is open', () => {
  renderSheet(AnimalImportSheet, { text: '0042, 0043' });
  expect(screen.getByRole('button', { name: 'Add animals' })).toBeDisabled();
});

it('names a refused line', () => {
  renderSheet(AnimalImportSheet, { text: '0042\n9.82E+14' });
  expect(screen.getByText(/^Line 2: A spreadsheet/)).toBeOnTheScreen();
});

it('refuses a list longer than remainingCount', () => {
  renderSheet(AnimalImportSheet, { text: '1\n2', remainingCount: 1 });
  expect(screen.getByRole('button', { name: 'Add 2 animals' })).toBeDisabled();
  expect(screen.getByText(/room for 1 more sample,/)).toBeOnTheScreen();
});

it('adds a range as lots with its leading zeros', async () => {
  expect(await submitRange({ first: '09', last: '10' })).toHaveBeenCalledWith([
    { animalRef: 'House 3-09', isLot: true },
    { animalRef: 'House 3-10', isLot: true },
  ]);
});

it.each([
  [{ last: '201' }, /room for 200 more samples/],
  [{ last: '999999999999999' }, /room for 200 more samples/],
  [{ first: '5', last: '4' }, /5 or a higher number/],
  [{ last: '1.5' }, /whole number/],
  [{ name: 'a'.repeat(58), last: '10' }, /longer than 60/],
])('refuses the range %j', async (range, expectedMessage) => {
  expect(await submitRange(range)).not.toHaveBeenCalled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
