import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ResultInput } from '../../../src/screens/EnterResults/ResultInput';

function renderInput(resultType, inputProps) {
  const cell = { analyteName: 'Urea', resultType, options: [], value: '' };
  render(<ResultInput cell={cell} {...inputProps} />);
  return screen.getByLabelText('Urea');
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'numbers-and-punctuation'],
  ['android', 'visible-password'],
])(
  'opens a keyboard with <, > and a minus for a number on %s',
  (platform, expectedKeyboardType) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(renderInput('numeric')).toHaveProp(
      'keyboardType',
      expectedKeyboardType,
    );
  },
);

it.each(['<0.1', '>193', '-2,5'])('passes %s on as typed', text => {
  const onChangeText = jest.fn();
  fireEvent.changeText(renderInput('numeric', { onChangeText }), text);
  expect(onChangeText).toHaveBeenCalledWith(text);
});

it('opens the default keyboard for a text result', () => {
  expect(renderInput('text')).not.toHaveProp('keyboardType');
});
