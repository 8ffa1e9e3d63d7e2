import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo} from 'react';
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
  return <NavigationContainer theme={theme} {...containerProps} />;
}
