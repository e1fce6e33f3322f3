import { fireEvent, render, screen } from '@testing-library/react-native';

import { Input } from './Input';

function renderFocusedInput() {
  render(<Input label="Strength" selectTextOnFocus />);
  const input = screen.getByLabelText('Strength');
  fireEvent(input, 'focus');
  return input;
}

test('a focused input does not select its text, which Android would repeat on layout', () => {
  expect(renderFocusedInput()).toHaveProp('selectTextOnFocus', false);
});

test('a blurred input selects its text on the next focus', () => {
  const input = renderFocusedInput();
  fireEvent(input, 'blur');
  expect(input).toHaveProp('selectTextOnFocus', true);
});
