import Share from 'react-native-share';

/** Resolves to false when the user closes the sheet. */
async function openShareSheet(options) {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success;
}

export const share = {
  /** On Android the library serves only files in the cache directory. */
  shareFile: ({path, mimeType, title}) =>
    openShareSheet({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      title,
      subject: title,
    }),

  shareText: ({message}) => openShareSheet({message}),
};
