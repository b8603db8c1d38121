export * from './geometry';
export * from './palettes';
export { useTheme, type AppTheme } from './useTheme';
