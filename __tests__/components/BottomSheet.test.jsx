import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { ToastProvider, useToast } from '../../src/context/ToastContext';

function SheetWithToast({ isVisible }) {
  const { showToast } = useToast();
  return (
    <BottomSheet isVisible={isVisible} title="Farm" onClose={jest.fn()}>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
    </BottomSheet>
  );
}

beforeEach(() => {
  render(<SheetWithToast isVisible />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
});

it('renders a toast inside the open modal', () => {
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('Saved'),
  ).toBeOnTheScreen();
});

it('keeps the toast after the sheet closes', () => {
  screen.rerender(<SheetWithToast isVisible={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('hides the toast after its timeout', () => {
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});
