export * from './screenNames';
export * from './theme';
export * from './useIsNarrow';
export * from './useTheme';
