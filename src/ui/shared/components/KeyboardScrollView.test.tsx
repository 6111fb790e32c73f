import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { KeyboardScrollView } from './KeyboardScrollView';

let inputTop;

function resizeView(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  inputTop = 150;
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, handleLayout) => handleLayout(0, inputTop, 288, 52),
  });
  render(<KeyboardScrollView testID="form" />);
});

test.each([
  [400, []],
  [170, [{ y: 80 }]],
  [60, [{ y: 150 }]],
])(
  'with %d dp above the keyboard, an input at 150 dp causes the scrolls %j',
  (height, expectedScrolls) => {
    resizeView(height);

    expect(ScrollView.prototype.scrollTo.mock.calls.flat()).toEqual(expectedScrolls);
  },
);

test('does not return to an input that the user has scrolled past', () => {
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 300 } } });

  resizeView(170);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test.each([
  [20, [{ y: 0 }]],
  [120, []],
])('at offset 100, an input that moves up to %d causes the scrolls %j', (top, expectedScrolls) => {
  resizeView(400);
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 100 } } });
  inputTop = top;

  fireEvent(screen.getByTestId('form'), 'contentSizeChange');

  expect(ScrollView.prototype.scrollTo.mock.calls.flat()).toEqual(expectedScrolls);
});
