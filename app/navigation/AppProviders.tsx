import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../api/queryClient';
import { persistOptions } from '../api/queryPersistence';
import '../locales';
import { accessKey, useSession } from '../store/session';
import ThemeProvider from '../theme/ThemeProvider';
import PromptHost from '../components/controls/PromptHost';
import TapShield from '../components/controls/TapShield';
import ToastHost from '../components/controls/ToastHost';
import CrashNotice from './CrashNotice';

/** Everything inside starts afresh when the account or its business changes. */
export default function AppProviders({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const access = useSession(accessKey);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <ErrorBoundary FallbackComponent={CrashNotice}>
          <PersistQueryClientProvider
            key={access}
            client={queryClient}
            persistOptions={persistOptions(access)}
          >
            {children}
            <PromptHost />
          </PersistQueryClientProvider>
        </ErrorBoundary>
        <ToastHost />
        <TapShield />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
