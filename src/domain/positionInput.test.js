import { formatPosition, parsePosition } from './positionInput.js';

test.each([
  '51.51, -2.6',
  '51.51,-2.6',
  ' (51.51 −2.6) ',
  '51,51; -2,6',
  '51,51, -2,6',
  '51,51 -2,6',
  '51.51° N, 2.6° W',
  'N 51.51 W 2.6',
  '2.6W, 51.51N',
  `51°30'36.0"N 2°36'00.0"W`,
  'https://www.google.com/maps/place/Clinic/@51.4,-2.7,15z/data=!3m1!4b1!8m2!3d51.51!4d-2.6',
  'https://www.google.com/maps/@51.51,-2.6,17z',
  'https://www.google.com/maps/search/?api=1&query=51.51%2C-2.6',
  'https://maps.apple.com/?address=7%20Quay%20Parade&ll=51.51,-2.6&q=Clinic',
  'https://www.openstreetmap.org/?mlat=51.51&mlon=-2.6#map=17/51.4/-2.7',
  'https://www.openstreetmap.org/#map=17/51.51/-2.6',
  'https://www.bing.com/maps?cp=51.51%7E-2.6&lvl=16',
  'geo:0,0?q=51.51,-2.6(Clinic)',
])('reads the position in %s', (text) => {
  expect(formatPosition(parsePosition(text).position)).toBe('51.51, -2.6');
});

test.each([
  ['', /Choose a point/],
  ['51,45', /Enter coordinates/],
  ['48 Mill Lane', /Enter coordinates/],
  ['51.5 N, 2.6 S', /Enter coordinates/],
  ['151.2, -33.9', /latitude comes first/],
  ['51.5, 181', /longitude/],
  ['https://maps.app.goo.gl/AbC123%', /no coordinates/],
])('explains why "%s" is not a position', (text, expectedError) => {
  expect(parsePosition(text).error).toMatch(expectedError);
});
