import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useSettings } from '../store/settings';

export function useIsDark(): boolean {
  const choice = useSettings(settings => settings.theme);
  const system = useColorScheme();

  useEffect(() => {
    // A phone's own bars and pickers follow the choice too. A browser has no such setting.
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  return (choice === 'system' ? system : choice) === 'dark';
}
