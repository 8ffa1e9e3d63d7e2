export const scanner = {
  title: 'Scan a barcode',
  hint: {title: 'Point at a barcode', message: 'It is read automatically.'},
  denied: {
    title: 'Camera access is off',
    message:
      'Allow Routebook to use the camera in your phone’s settings to scan barcodes.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Check that Routebook may use the camera, then try again.',
  },
  openSettings: 'Open settings',
  typeCode: 'Type the code instead',
  unknownTitle: 'Unknown barcode',
  unknownMessage: 'No product has the code {{code}}.',
};
