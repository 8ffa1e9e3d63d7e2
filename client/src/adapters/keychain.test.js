import {getGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    ERROR_CODE: {
      AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
      INTERNAL_ERROR: 'E_INTERNAL_ERROR',
    },
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPassword: async (username, password, {service}) =>
      entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

test('returns the stored token', async () => {
  await keychain.setToken('token-1');
  expect(await keychain.getToken()).toBe('token-1');
});

test('returns null after the token is removed', async () => {
  await keychain.setToken('token-1');
  await keychain.removeToken();
  expect(await keychain.getToken()).toBeNull();
});

test('returns null when the keystore cannot decrypt the token', async () => {
  getGenericPassword.mockRejectedValueOnce({code: 'E_AUTH_INVALIDATED'});
  expect(await keychain.getToken()).toBeNull();
});

test('rejects on any other failure', async () => {
  const failure = {code: 'E_STORAGE_ACCESS_ERROR'};
  getGenericPassword.mockRejectedValueOnce(failure);
  await expect(keychain.getToken()).rejects.toBe(failure);
});
