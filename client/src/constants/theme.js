export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17},
  captionStrong: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  rowTitle: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  section: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  header: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  display: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36},
};

export const RADIUS = {
  badge: 8,
  control: 10,
  card: 12,
  hero: 16,
  sheet: 20,
  round: 999,
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const SIZES = {touchTarget: 44, control: 52};

/** Each tone is a `color` for text and fills, and a `tint` to put behind it. */
function createTheme({isDark, colors, tones, shadows}) {
  const toneColors = Object.entries(tones).map(([name, {color}]) => [
    name,
    color,
  ]);
  return {
    isDark,
    colors: {...colors, ...Object.fromEntries(toneColors)},
    tones,
    shadows,
  };
}

export const LIGHT_THEME = createTheme({
  isDark: false,
  colors: {
    background: '#F9F9FF',
    surface: '#FFFFFF',
    raisedSurface: '#FFFFFF',
    input: '#F6F7F9',
    text: '#363D4E',
    controlBorder: '#8F8F8F',
    chipBorder: '#D5D8E1',
    divider: '#E8E9EE',
    onFill: '#FFFFFF',
    onFillTrack: '#FFFFFF4D',
    scrim: '#12151C80',
  },
  tones: {
    secondary: {color: '#69696A', tint: '#EAEAEA'},
    primary: {color: '#0065D4', tint: '#D9EBFF'},
    success: {color: '#007D5E', tint: '#D9F7F0'},
    warning: {color: '#A15E00', tint: '#FFEFD9'},
    error: {color: '#D30B00', tint: '#FFE2E0'},
    accent: {color: '#2A55FF', tint: '#E4E9FF'},
  },
  shadows: {
    card: '0 1px 4px #363D4E14',
    raised: '0 6px 20px #363D4E33',
    hero: '0 6px 14px #0065D440',
  },
});

export const DARK_THEME = createTheme({
  isDark: true,
  colors: {
    background: '#12151C',
    surface: '#1C212C',
    raisedSurface: '#454D61',
    input: '#282E3C',
    text: '#F9F9FF',
    controlBorder: '#697697',
    chipBorder: '#454D61',
    divider: '#2E3544',
    onFill: '#12151C',
    onFillTrack: '#12151C33',
    scrim: '#000000A6',
  },
  tones: {
    secondary: {color: '#A6ADBD', tint: '#313642'},
    primary: {color: '#4DA2FF', tint: '#23344C'},
    success: {color: '#33D6AD', tint: '#1F3C3F'},
    warning: {color: '#FFB340', tint: '#3E372F'},
    error: {color: '#FF7A73', tint: '#3E2E37'},
    accent: {color: '#8FA5FF', tint: '#2D354C'},
  },
  shadows: {
    card: '0 1px 4px #00000033',
    raised: '0 6px 20px #00000080',
    hero: '0 6px 14px #4DA2FF26',
  },
});
