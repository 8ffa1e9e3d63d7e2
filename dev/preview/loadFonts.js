import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const appFontUrls = import.meta.glob('../../client/src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** As on the phone, each font's family is its file name. */
export async function loadFonts() {
  const fonts = Object.entries(appFontUrls).map(
    ([path, url]) =>
      new FontFace(path.match(/([^/]+)\.ttf$/)[1], `url(${url})`),
  );
  fonts.push(new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`));
  fonts.forEach(font => document.fonts.add(font));
  await Promise.all(fonts.map(font => font.load()));
}
