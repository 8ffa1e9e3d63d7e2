import {useCallback, useEffect, useRef, useState} from 'react';
import {useAdapters} from '../../../hooks/useStores';

/**
 * Asks for the camera on mount. `permission` is 'pending', 'granted', 'denied'
 * or 'failed'. It is read again when the user returns from `openSettings`.
 */
export function useCameraPermission() {
  const {appState, linking, scanner} = useAdapters();
  const [permission, setPermission] = useState('pending');
  // The system's own prompt also changes the app state, and must not ask again.
  const isInSettingsRef = useRef(false);

  const requestPermission = useCallback(
    () =>
      scanner.requestPermission().then(setPermission, () => {
        setPermission('failed');
      }),
    [scanner],
  );

  useEffect(() => {
    requestPermission();
    return appState.subscribe(isActive => {
      if (isActive && isInSettingsRef.current) {
        isInSettingsRef.current = false;
        requestPermission();
      }
    });
  }, [appState, requestPermission]);

  function openSettings() {
    isInSettingsRef.current = true;
    return linking.openAppSettings();
  }

  return {permission, openSettings};
}
