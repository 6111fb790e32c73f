import { parseJoinCode } from './joinCode';

test.each([
  'abcde-23456',
  ' ABCDE 23456 ',
  'Join Family! Code: ABCDE-23456 fanfare://join/ABCDE23456',
])('reads the join code in %j', text => {
  expect(parseJoinCode(text)).toBe('ABCDE23456');
});
