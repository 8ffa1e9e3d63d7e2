import {fireEvent, render, screen} from '@testing-library/react-native';
import {requestMultiple} from 'react-native-permissions';
import {scanner} from './scanner';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: {Back: 'back'},
}));

function renderCamera(onCodeRead) {
  render(<scanner.CameraView onCodeRead={onCodeRead} />);
  return screen.root;
}

test('requests the camera permission', async () => {
  expect(await scanner.requestPermission()).toBe('granted');
  expect(requestMultiple).toHaveBeenCalledWith(['ios.permission.CAMERA']);
});

test('reports the text of a code', () => {
  const onCodeRead = jest.fn();
  fireEvent(renderCamera(onCodeRead), 'readCode', {
    nativeEvent: {codeStringValue: '4006381333931', codeFormat: 'ean-13'},
  });
  expect(onCodeRead).toHaveBeenCalledWith('4006381333931');
});

test('scans every frame', () => {
  expect(renderCamera(jest.fn()).props).toMatchObject({
    scanBarcode: true,
    scanThrottleDelay: 0,
  });
});
