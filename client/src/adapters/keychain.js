import {
  ACCESSIBLE,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.routebook.app.session';
const USERNAME = 'session';

/** Android reports these when its keystore can no longer decrypt the entry. */
const UNREADABLE_ENTRY_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
];

export const keychain = {
  /** An unreadable token counts as absent, so that signing in again replaces it. */
  async getToken() {
    try {
      const credentials = await getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    } catch (error) {
      if (UNREADABLE_ENTRY_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  },

  async setToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
