import { parseAddressList, isAddressListComplete, isCompleteAddress } from './emailAddresses';

test.each([
  'ana@example.com, joris@example.org',
  'ana@example.com;joris@example.org;',
  'ana@example.com joris@example.org',
  'ana@example.com\tjoris@example.org',
  '\r\nana@example.com\r\n\r\njoris@example.org\r\n',
  'Ana Ruiz <ana@example.com>, Joris <joris@example.org>',
  '"Ruiz, Ana" <ana@example.com>; "Dijk, Joris van" <joris@example.org>',
  'Ana Ruiz\tana@example.com\nJ. van Dijk\tjoris@example.org',
  '“Ruiz, Ana” <ana@example.com>, joris.dijk <joris@example.org>',
  'A.de Vries\tana@example.com\nJ.van Dijk\tjoris@example.org',
  'ANA@example.com, ana@example.com, mailto:joris@example.org',
  'ana@example.com and joris@example.org.',
])('finds both addresses in %j', text => {
  expect(parseAddressList(text)).toEqual(['ana@example.com', 'joris@example.org']);
});

test('keeps entries that are not addresses, so that they can be reported', () => {
  expect(parseAddressList('sam@example, Eva Smit, eva.example.com ana@example.com')).toEqual([
    'sam@example',
    'eva smit',
    'eva.example.com',
    'ana@example.com',
  ]);
});

test.each([
  ['ana@example.co', 'ana@example.com', false],
  ['ana@example.com', 'ana@example.com,', true],
  ['ana@example.com', 'ana@example.com ', true],
  ['"Ruiz', '"Ruiz,', false],
  ['Ana', 'Ana ', false],
  ['', 'ana@example.com\njoris@example.org', true],
])('changing %j to %j completes the list: %s', (previousText, text, expected) => {
  expect(isAddressListComplete(previousText, text)).toBe(expected);
});

test.each([
  ["o'brien+pool@mail.example.co.uk", true],
  ['sam@example', false],
  ['sam@example..com', false],
  ['@example.com', false],
])('%s is a complete address: %s', (address, expected) => {
  expect(isCompleteAddress(address)).toBe(expected);
});
