import { Platform } from 'react-native';
import * as permissions from 'react-native-permissions';

import { getPermission, requestPermission } from './locationPermission.js';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = permissions.PERMISSIONS.ANDROID;

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  const createStatuses = (fine, coarse) => ({
    [ACCESS_FINE_LOCATION]: fine,
    [ACCESS_COARSE_LOCATION]: coarse,
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'undetermined'],
  ])('fine %s and coarse %s is %s', async (fine, coarse, expected) => {
    permissions.checkMultiple.mockResolvedValue(createStatuses(fine, coarse));
    expect(await getPermission()).toBe(expected);
  });

  test('a refused request for both permissions is denied', async () => {
    permissions.requestMultiple.mockResolvedValue(createStatuses('blocked', 'blocked'));
    expect(await requestPermission()).toBe('denied');
    expect(permissions.requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', 'full', 'undetermined'],
    ['blocked', 'full', 'denied'],
    ['unavailable', 'full', 'denied'],
  ])('status %s with %s accuracy is %s', async (status, accuracy, expected) => {
    permissions.check.mockResolvedValue(status);
    permissions.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await getPermission()).toBe(expected);
  });

  test('a request upgrades to precise location when the user agrees', async () => {
    permissions.request.mockResolvedValue('granted');
    permissions.requestLocationAccuracy.mockResolvedValue('full');
    expect(await requestPermission()).toBe('granted');
  });

  test('a request stays approximate when the system declines to ask', async () => {
    permissions.request.mockResolvedValue('granted');
    permissions.requestLocationAccuracy.mockRejectedValue(new Error('kCLErrorPromptDeclined'));
    expect(await requestPermission()).toBe('approximate');
  });
});
