import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {location} from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

const reportPosition = onSuccess =>
  onSuccess({coords: {latitude: 51.5, longitude: -0.12}});
const reportTimeout = (onSuccess, onFailure) =>
  onFailure({code: 3, message: 'Location request timed out'});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the permission status %s as %s', async (status, expected) => {
  checkMultiple.mockResolvedValueOnce({[WHEN_IN_USE]: status});
  expect(await location.getPermission()).toBe(expected);
});

test.each([
  ['android', [FINE, COARSE]],
  ['ios', [WHEN_IN_USE]],
])('requests only foreground permissions on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await location.requestPermission();
  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test('accepts approximate location', async () => {
  requestMultiple.mockResolvedValueOnce({
    [FINE]: 'denied',
    [COARSE]: 'granted',
  });
  expect(await location.requestPermission()).toBe('granted');
});

test('reports a refused request as denied', async () => {
  requestMultiple.mockResolvedValueOnce({[FINE]: 'denied', [COARSE]: 'denied'});
  expect(await location.requestPermission()).toBe('denied');
});

test('returns the coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);
  expect(await location.getPosition()).toEqual({lat: 51.5, lng: -0.12});
});

test('falls back to the network position when GPS times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onFailure, {enableHighAccuracy}) =>
      (enableHighAccuracy ? reportTimeout : reportPosition)(
        onSuccess,
        onFailure,
      ),
  );
  expect(await location.getPosition()).toEqual({lat: 51.5, lng: -0.12});
});

test('returns null when every provider times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportTimeout);
  expect(await location.getPosition()).toBeNull();
});

test("turns off the library's background updates and permission prompt", async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);
  await location.getPosition();
  expect(Geolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
    enableBackgroundLocationUpdates: false,
    skipPermissionRequests: true,
  });
});
