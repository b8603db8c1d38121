import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { fonts } from './geometry';
import type { AppTheme } from './useTheme';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function paperTheme({ dark, colors }: AppTheme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.page,
      background: colors.page,
      surface: colors.page,
      surfaceVariant: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.dangerFill,
    },
  };
}
