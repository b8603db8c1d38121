import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refetchStale } from '../api/queryClient';
import PushedHeader from '../components/header/PushedHeader';
import { mustConfirmEmail, useSession } from '../store/session';
import { useTheme } from '../theme';
import { navigationTheme } from '../theme/libraryThemes';
import type { StackParams } from '../types/navigation';
import Background from './Background';
import { linkingFor } from './linking';
import { navigationRef, openWaitingScreen } from '../store/navigationRef';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator<StackParams>();
const NAMES = Object.keys(ROUTES) as (keyof StackParams)[];

export default function RootNavigator(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const theme = useTheme();
  const me = useSession(state => state.session?.me);
  const names = useMemo(() => NAMES.filter(name => ROUTES[name].for(me)), [me]);
  const linking = useMemo(() => linkingFor(names), [names]);
  const colours = useMemo(() => navigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colours}
      linking={linking}
      documentTitle={{
        formatter: options =>
          [options?.title, t('common:appName')].filter(Boolean).join(' · '),
      }}
      onReady={openWaitingScreen}
      onStateChange={refetchStale}
    >
      <Stack.Navigator
        screenOptions={{
          header: props => <PushedHeader {...props} />,
          // iOS 26 would take a drag of a photo, a map or a pin for Back. A swipe from the edge still goes back.
          fullScreenGestureEnabled: false,
        }}
      >
        {names.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={ROUTES[name].screen as ComponentType}
            options={{
              title: t(`titles.${name}`),
              headerShown: name !== 'Tabs' && name !== 'SignIn',
            }}
          />
        ))}
      </Stack.Navigator>
      {me && !mustConfirmEmail(me) && <Background />}
    </NavigationContainer>
  );
}
