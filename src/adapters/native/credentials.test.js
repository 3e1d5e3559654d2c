import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { credentials } from './credentials.js';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a missing entry, which Keychain reports as false, is null', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await credentials.getRefreshToken()).toBeNull();
});

test('the token stays on this device and is readable while it is locked', async () => {
  await credentials.setRefreshToken('token');
  expect(setGenericPassword).toHaveBeenCalledWith(expect.any(String), 'token', {
    service: expect.any(String),
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
