import { parseInvitees, validateInvitees } from './invitees.js';

test.each([
  ['a@example.com, B@Example.com; c@example.com', ['a', 'b', 'c'], [null, null, null]],
  ['a@example.com b@example.com\r\n\r\nA@example.com', ['a', 'b'], [null, null]],
  ['Ann Lee <a@example.com>; "Bo Ng" <b@example.com>', ['a', 'b'], ['Ann Lee', 'Bo Ng']],
  ['Ann\tLee\ta@example.com\nb@example.com\tBo Ng', ['a', 'b'], ['Ann Lee', 'Bo Ng']],
  ["mailto:o'neil@example.com", ["o'neil"], [null]],
])('%j is parsed into addresses and names', (text, localParts, names) => {
  expect(parseInvitees(text)).toEqual(
    localParts.map((localPart, index) => ({
      email: `${localPart}@example.com`,
      name: names[index],
    })),
  );
});

test('a line without an address is kept, so that it is reported', () => {
  expect(parseInvitees('maya.example.com')).toEqual([{ email: 'maya.example.com', name: null }]);
});

test('a list over the limit is refused', () => {
  const text = Array.from({ length: 501 }, (_, index) => `user${index}@example.com`).join('\n');

  expect(validateInvitees(text)).toBe('Invite at most 500 people at a time');
});
