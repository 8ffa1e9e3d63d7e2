import {Linking, Platform} from 'react-native';

export const linking = {
  callPhone(phone) {
    // Drops an extension or a second number, whose digits would change the number dialed.
    const [number = ''] = phone.match(/\+?\(?\d[\d\s().\u2010-\u2015-]*/) ?? [];
    return Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
  },

  openMaps({address, lat = null, lng = null}) {
    const hasCoordinates = lat !== null && lng !== null;
    const destination = hasCoordinates
      ? `${lat},${lng}`
      : encodeURIComponent(address);
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${destination}`
        : `geo:0,0?q=${destination}`,
    );
  },

  openAppSettings: () => Linking.openSettings(),
};
