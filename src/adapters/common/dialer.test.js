import { createDialerUrl } from './dialer.js';

test.each([
  ['(555) 010-0199', 'tel:5550100199'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(0)20 7946 0000', 'tel:02079460000'],
  ['555 0100 ext. 12', 'tel:5550100,12'],
  ['555 0100 x12', 'tel:5550100,12'],
])('dials %s as %s', (phoneNumber, expected) => {
  expect(createDialerUrl(phoneNumber)).toBe(expected);
});
