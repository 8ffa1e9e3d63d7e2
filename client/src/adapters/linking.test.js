import {Linking, Platform} from 'react-native';
import {linking} from './linking';

test.each([
  ['+7 (495) 123-45-67', 'tel:+74951234567'],
  ['(171) 555-7788', 'tel:1715557788'],
  ['88.60.15.31', 'tel:88601531'],
  ['555 0142 ext. 12', 'tel:5550142'],
  ['555 0142, 555 0143', 'tel:5550142'],
])('dials %s as %s', (phone, expectedUrl) => {
  linking.callPhone(phone);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['android', {address: 'Quay', lat: 0, lng: -0.12}, 'geo:0,0?q=0,-0.12'],
  [
    'android',
    {address: 'A & B #4', lat: null, lng: null},
    'geo:0,0?q=A%20%26%20B%20%234',
  ],
  ['ios', {address: 'Quay', lat: 51.5, lng: -0.12}, 'maps://?daddr=51.5,-0.12'],
  ['ios', {address: 'A & B #4'}, 'maps://?daddr=A%20%26%20B%20%234'],
])('on %s opens %j as %s', (platform, place, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  linking.openMaps(place);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("opens the app's system settings", () => {
  linking.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
