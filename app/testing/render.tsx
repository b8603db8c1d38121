import { withDefaultSettings, type Me } from '@pestwatch/contract';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import AppProviders from '../navigation/AppProviders';
import { startSession, type Role } from '../store/session';

const Stack = createNativeStackNavigator();

export function renderWithApp(ui: ReactElement) {
  return render(
    <AppProviders>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Test">{() => ui}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
}

export function accountOf(role: Role): Me {
  const createdAt = '2027-01-01T00:00:00.000Z';
  const user: Me['user'] = {
    id: `${role}-id`,
    authId: `${role}-auth`,
    role,
    name: `Test ${role}`,
    email: `${role}@example.com`,
    phone: null,
    emailConfirmed: false,
    licenceNo: null,
    pushTokens: [],
    notificationSettings: withDefaultSettings(),
    createdAt,
  };
  const account = { user, emailStep: null, codeSentTo: null };
  if (role === 'resident' || role === 'editor') {
    return { ...account, business: null, membership: null, ownerId: null };
  }
  return {
    ...account,
    ownerId: 'owner-id',
    business: {
      id: 'business-id',
      name: 'River City Pest',
      licenceNo: 'PMT-0-12345',
      phone: '0412 345 678',
      logoUrl: null,
      centerLat: -27.47,
      centerLng: 153.02,
      serviceRadiusKm: 50,
      timeZone: 'Australia/Brisbane',
      plan: 'free',
      planExpiresAt: null,
      createdAt,
    },
    membership: {
      id: `${role}-membership`,
      businessId: 'business-id',
      userId: user.id,
      role,
      status: 'active',
    },
  };
}

export function signInAs(role: Role): Me {
  const me = accountOf(role);
  startSession({ serverUrl: 'http://127.0.0.1:1', token: `${role}-token`, me });
  return me;
}
