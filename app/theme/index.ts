export * from './geometry';
export * from './palettes';
export { textSize, useFontScale } from './textScale';
export { useIsLargeText } from './useIsLargeText';
export { useTheme } from './useTheme';
