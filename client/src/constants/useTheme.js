import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from './theme';

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per theme, and returns a hook that selects it. */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
