import {version} from '../../package.json';

export function createConfig() {
  return {
    // The iOS simulator shares the host's localhost; `npm run android` forwards the port with adb.
    defaultServerUrl: __DEV__ ? 'http://localhost:3000' : null,
    isCleartextAllowed: __DEV__,
    appVersion: version,
  };
}
