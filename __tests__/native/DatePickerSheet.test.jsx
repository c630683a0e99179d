import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { ToastProvider } from '../../src/context/ToastContext';
import { DatePickerSheet } from '../../src/native/DatePickerSheet';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onSelect = jest.fn();
const onDismiss = jest.fn();

const getCalendar = () => screen.UNSAFE_getByType('DateTimePicker');
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <ThemeProvider>
      <ToastProvider>
        <DatePickerSheet
          value="2026-03-05"
          minimumDate="2026-03-01"
          maximumDate="2026-03-31"
          onSelect={onSelect}
          onDismiss={onDismiss}
        />
      </ToastProvider>
    </ThemeProvider>,
  );
});

it('shows the calendar with local dates', () => {
  expect(getCalendar().props).toMatchObject({
    value: new Date(2026, 2, 5),
    minimumDate: new Date(2026, 2, 1),
    maximumDate: new Date(2026, 2, 31),
  });
});

it('reports the selected local day on Done', () => {
  fireEvent(getCalendar(), 'valueChange', {}, new Date(2026, 2, 9));

  pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2026-03-09']]);
});

it('discards the selection on Close', () => {
  fireEvent(getCalendar(), 'valueChange', {}, new Date(2026, 2, 9));

  pressButton('Close');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
