import type { ReactElement } from 'react';
import { watchDevice } from './api/watchDevice';
import AppProviders from './navigation/AppProviders';
import RootNavigator from './navigation/RootNavigator';

watchDevice();

export default function App(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
