import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from './libraryThemes';
import { useIsDark } from './useIsDark';
import { DARK, LIGHT, ThemeContext } from './useTheme';

export default function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useIsDark() ? DARK : LIGHT;
  const paper = useMemo(() => paperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
