import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';

/** Spins only for a pull, never for a refresh in the background. */
export function useRefreshControl(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  async function pull(): Promise<void> {
    setRefreshing(true);
    // The screen shows a failure through its query.
    await Promise.resolve(refresh?.()).catch(() => undefined);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
