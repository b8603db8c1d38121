import { createContext, useContext } from 'react';
import { palettes, type Palette } from './palettes';

export interface AppTheme {
  dark: boolean;
  colors: Palette;
}

export const LIGHT: AppTheme = { dark: false, colors: palettes.light };
export const DARK: AppTheme = { dark: true, colors: palettes.dark };

export const ThemeContext = createContext(LIGHT);

export function useTheme(): AppTheme {
  return useContext(ThemeContext);
}
