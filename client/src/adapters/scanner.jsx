import {Camera, CameraType} from 'react-native-camera-kit';
import {PERMISSIONS} from 'react-native-permissions';
import {createPermission} from './permissions';

const {requestPermission} = createPermission({
  android: [PERMISSIONS.ANDROID.CAMERA],
  ios: [PERMISSIONS.IOS.CAMERA],
});

function CameraView({style, onCodeRead}) {
  return (
    <Camera
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      // The native default reports one code every 2 s; the caller filters repeats itself.
      scanThrottleDelay={0}
      onReadCode={event => onCodeRead(event.nativeEvent.codeStringValue)}
    />
  );
}

export const scanner = {requestPermission, CameraView};
