import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettings } from '../store/settings';
import { paperTheme } from './libraryThemes';
import { DARK, LIGHT, ThemeContext } from './useTheme';

export default function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const choice = useSettings(settings => settings.theme);
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
  const paper = useMemo(() => paperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
