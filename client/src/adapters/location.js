import Geolocation from '@react-native-community/geolocation';
import {PERMISSIONS} from 'react-native-permissions';
import {createPermission} from './permissions';

/** An older cached position could belong to the previous stop. */
const MAXIMUM_AGE_MS = 30_000;
const PRECISE_TIMEOUT_MS = 8000;
const COARSE_TIMEOUT_MS = 4000;

function readPosition({enableHighAccuracy, timeout}) {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {enableHighAccuracy, timeout, maximumAge: MAXIMUM_AGE_MS},
    );
  });
}

async function getPosition() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  // On Android high accuracy means GPS alone, which fails indoors and with approximate permission.
  return (
    (await readPosition({
      enableHighAccuracy: true,
      timeout: PRECISE_TIMEOUT_MS,
    })) ?? readPosition({enableHighAccuracy: false, timeout: COARSE_TIMEOUT_MS})
  );
}

export const location = {
  ...createPermission({
    // Android 12 ignores a request for the fine permission alone.
    android: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  }),
  getPosition,
};
