import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {useTheme} from '../constants';

export function ThemedNavigationContainer(containerProps) {
  const {isDark, colors} = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [isDark, colors]);
  // A keyboard left open would cover the next screen's main button.
  return (
    <NavigationContainer
      theme={theme}
      onStateChange={() => Keyboard.dismiss()}
      {...containerProps}
    />
  );
}
