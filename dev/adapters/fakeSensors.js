import {createElement, useEffect} from 'react';

const CAMERA_FRAME_INTERVAL_MS = 100;

/** Like the system, asks once and then repeats the stored answer. */
function requestPermission(deviceState, permissionKey, answerKey) {
  if (deviceState.get()[permissionKey] === 'undetermined') {
    deviceState.update({[permissionKey]: deviceState.get()[answerKey]});
  }
  return deviceState.get()[permissionKey];
}

export function createFakeLocation({deviceState, records}) {
  return {
    getPermission: async () => deviceState.get().locationPermission,
    async requestPermission() {
      records.locationCalls.push('requestPermission');
      return requestPermission(
        deviceState,
        'locationPermission',
        'locationPromptAnswer',
      );
    },
    async getPosition() {
      records.locationCalls.push('getPosition');
      const {locationPermission, position, positionDelayMs} = deviceState.get();
      if (positionDelayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, positionDelayMs));
      }
      return locationPermission === 'granted' ? position : null;
    },
  };
}

/** `Viewfinder` is the component that is drawn in place of the camera image. */
export function createFakeScanner({deviceState, Viewfinder}) {
  function CameraView({style, onCodeRead}) {
    useEffect(() => {
      const timer = setInterval(() => {
        const {presentedCode} = deviceState.get();
        if (presentedCode !== null) {
          onCodeRead(presentedCode);
        }
      }, CAMERA_FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [onCodeRead]);
    return createElement(Viewfinder, {style});
  }

  return {
    requestPermission: async () =>
      requestPermission(deviceState, 'cameraPermission', 'cameraPromptAnswer'),
    CameraView,
  };
}
