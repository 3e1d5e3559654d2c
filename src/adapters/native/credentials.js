import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.daymark.app.refresh-token';

/** @type {import('../contract.js').Credentials} */
export const credentials = {
  usesCookie: false,

  async getRefreshToken() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },

  async setRefreshToken(token) {
    // Readable while the phone is locked, because background uploads refresh the access token.
    await setGenericPassword('refreshToken', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearRefreshToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
