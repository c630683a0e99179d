import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePickerDialog } from '../../src/native/DatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2026-03-05',
  minimumDate: '2026-03-01',
  maximumDate: '2026-03-31',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePickerDialog {...props} />);
});

it('opens with local dates', () => {
  expect(getDialogOptions()).toMatchObject({
    value: new Date(2026, 2, 5),
    minimumDate: new Date(2026, 2, 1),
    maximumDate: new Date(2026, 2, 31),
  });
});

it.each([0, 23])('reports the local day of a selection at hour %i', hour => {
  getDialogOptions().onValueChange({}, new Date(2026, 2, 9, hour, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2026-03-09');
});

it.each(['onDismiss', 'onError'])('reports %s as a dismissal', callbackName => {
  getDialogOptions()[callbackName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('uses the latest callback without reopening', () => {
  const onSelect = jest.fn();
  screen.rerender(<DatePickerDialog {...props} onSelect={onSelect} />);

  getDialogOptions().onValueChange({}, new Date(2026, 2, 9));

  expect(onSelect).toHaveBeenCalledWith('2026-03-09');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
