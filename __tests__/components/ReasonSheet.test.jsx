import { fireEvent, render, screen } from '@testing-library/react-native';
import { ReasonSheet } from '../../src/components/ReasonSheet';
import { ToastProvider } from '../../src/context/ToastContext';

function renderSheet() {
  const onSubmit = jest.fn();
  const buildSheet = props => (
    <ReasonSheet
      isVisible
      title="Reject this order?"
      submitLabel="Reject order"
      suggestions={['Wrong farm']}
      onSubmit={onSubmit}
      onClose={jest.fn()}
      {...props}
    />
  );
  render(buildSheet(), { wrapper: ToastProvider });
  return { onSubmit, setProps: props => screen.rerender(buildSheet(props)) };
}

function submitReason(text) {
  fireEvent.changeText(screen.getByLabelText('Reason'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Reject order' }));
}

it('rejects a trimmed reason shorter than minLength', () => {
  const { onSubmit } = renderSheet();
  submitReason(' no ');
  expect(
    screen.getByText('Write a reason of at least 3 characters.'),
  ).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('submits the trimmed reason', () => {
  const { onSubmit } = renderSheet();
  submitReason(' Call me ');
  expect(onSubmit).toHaveBeenCalledWith('Call me');
});

it('fills the field from a suggestion', () => {
  renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Wrong farm' }));
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong farm');
});

it('keeps the text after a failed submission and a dismissal', () => {
  const { setProps } = renderSheet();
  submitReason('Call me');
  setProps({ error: 'Could not reach the lab' });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  setProps({ isVisible: false });
  setProps({ isVisible: true });
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Call me');
});

it('clears the text when the caller closes it after a submission', () => {
  const { setProps } = renderSheet();
  submitReason('Call me');
  setProps({ isVisible: false });
  setProps({ isVisible: true });
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});
