import { hasValidLength, DISPLAY_NAME_LENGTH } from './textInput';

test.each([
  [1, false],
  [24, true],
  [25, false],
])('a display name of %d emoji has a valid length: %s', (emojiCount, expected) => {
  expect(hasValidLength('🏆'.repeat(emojiCount), DISPLAY_NAME_LENGTH)).toBe(expected);
});
