import type { Account } from '@kursiva/core/contract/access';
import type { Role } from '@kursiva/core/contract/endpoint';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { OverlayProvider } from '@/components';
import { startSession } from '@/store/session';

/** An account with one membership for each role, whose id is the role's name. */
export const accountOf = (...roles: Role[]): Account => ({
  user: {
    id: 'user',
    identifier: 'selin@example.com',
    name: 'Selin Aydın',
    language: null,
    deletionRequested: false,
  },
  service: { contactEmail: 'destek@kursiva.example', smsAvailable: true },
  memberships: roles.map((role) => ({
    id: role,
    userId: 'user',
    institutionId: 'institution',
    role,
    branchIds: [],
    personId: null,
    personName: null,
    institution: {
      id: 'institution',
      name: 'Moda Sanat Akademisi',
      timezone: 'Europe/Istanbul',
      language: 'tr',
      trialEndsAt: '2027-03-05T09:00:00+03:00',
      status: 'active',
    },
  })),
});

export const signInAs = (...roles: Role[]) => startSession('token', accountOf(...roles), null);

const Stack = createNativeStackNavigator();

/** Puts its children on a focused screen. Also a `wrapper` for `renderHook`. */
export function OnScreen({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}

export const renderOnScreen = (element: ReactElement) => render(element, { wrapper: OnScreen });
