import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { KeyboardScrollView } from './KeyboardScrollView';

test.each([
  [400, 0],
  [170, 80],
  [60, 150],
])('with %d dp above the keyboard, scrolls an input at 150 dp by %d', (height, expectedOffset) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, handleLayout) => handleLayout(0, 150, 288, 52),
  });
  render(<KeyboardScrollView testID="form" />);

  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});
