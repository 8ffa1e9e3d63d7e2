import {createFakeAdapters} from '../../../dev/adapters';
import {createNativeAdapters} from '.';

jest.mock('@bugsnag/react-native', () => ({start() {}}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {},
}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure() {}}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({ERROR_CODE: {}}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

function listMembers(adapters) {
  return Object.entries(adapters)
    .flatMap(([name, adapter]) =>
      Object.keys(adapter).map(member => `${name}.${member}`),
    )
    .sort();
}

test('the native adapters have the members of the fakes that the app is tested on', () => {
  expect(listMembers(createNativeAdapters())).toEqual(
    listMembers(createFakeAdapters().adapters),
  );
});
