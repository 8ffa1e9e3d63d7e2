export * from './screenNames';
export * from './theme';
export * from './useTheme';
