import { Linking, Platform } from 'react-native';

import { links } from './links.js';

const DESTINATION = { lat: 40.7, lng: -74.01, name: 'Café (rear) & yard' };

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test("directions open the platform's maps URL scheme", async () => {
  await links.openDirections(DESTINATION);
  const expected = Platform.select({
    android: 'geo:0,0?q=40.7,-74.01(Caf%C3%A9%20%28rear%29%20%26%20yard)',
    ios: 'maps://?daddr=40.7,-74.01&dirflg=d',
  });
  expect(Linking.openURL.mock.calls).toEqual([[expected]]);
});

test('directions open in the browser when no maps app is installed', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
  await links.openDirections(DESTINATION);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^https:.*40\.7,-74\.01/));
});

test('dialing rejects on a device that cannot call', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler'));
  await expect(links.openDialer('555 0100')).rejects.toThrow('No handler');
});
