import {Platform} from 'react-native';
import {
  RESULTS,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';

/**
 * @param {{android: string[], ios: string[]}} permissionsByPlatform
 *   Alternatives: any one of them is sufficient.
 */
export function createPermission(permissionsByPlatform) {
  const getPermissions = () => permissionsByPlatform[Platform.OS];

  return {
    /** Android cannot tell "denied for good" without asking, so it never answers `denied` here. */
    async getPermission() {
      const results = Object.values(await checkMultiple(getPermissions()));
      if (results.includes(RESULTS.GRANTED)) {
        return 'granted';
      }
      // The library's DENIED means that the permission can still be requested.
      return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const results = Object.values(await requestMultiple(getPermissions()));
      return results.includes(RESULTS.GRANTED) ? 'granted' : 'denied';
    },
  };
}
