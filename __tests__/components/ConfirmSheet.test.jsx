import { render, screen } from '@testing-library/react-native';
import { ConfirmSheet } from '../../src/components/ConfirmSheet';
import { ToastProvider } from '../../src/context/ToastContext';

it('disables the cancel button while the action runs', () => {
  render(
    <ConfirmSheet
      isVisible
      isLoading
      title="Delete your account?"
      confirmLabel="Yes, delete it"
      cancelLabel="Keep my account"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
    { wrapper: ToastProvider },
  );
  expect(
    screen.getByRole('button', { name: 'Keep my account' }),
  ).toBeDisabled();
});
