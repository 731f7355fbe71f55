import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/components';
import { membershipOf, useSession } from '@/store/session';
import { CrashBoundary } from './CrashBoundary';
import { firstScreenOf } from './linking';
import { RoleTabs } from './RoleTabs';
import type { StackRoutes } from './routes';
import { screensOf } from './screensOf';
import { Sidebar } from './Sidebar';
import { useVisitor } from './useVisitor';

const Stack = createNativeStackNavigator<StackRoutes>();

type RootStackType = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

export function RootStack() {
  const visitor = useVisitor();
  const membershipId = useSession((session) => membershipOf(session)?.id);
  const isWide = useIsWide();
  const hasSidebar = isWide && membershipId !== undefined;

  return (
    <Stack.Navigator
      initialRouteName={firstScreenOf(visitor)}
      screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'default' }}
      // A screen covers the tabs, so on a wide window it repeats their sidebar.
      screenLayout={({ route, children }) => (
        <View style={styles.row}>
          {hasSidebar && route.name !== 'Tabs' && <Sidebar />}
          <View style={styles.screen}>
            <CrashBoundary back={route.name !== firstScreenOf(visitor)}>{children}</CrashBoundary>
          </View>
        </View>
      )}
    >
      {/* Another membership starts afresh at its own home. */}
      <Stack.Group navigationKey={membershipId ?? visitor}>
        {membershipId !== undefined && <Stack.Screen name="Tabs" component={RoleTabs} />}
        {screensOf(visitor).stacked.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
});
