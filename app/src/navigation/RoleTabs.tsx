import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, useIsWide } from '@/components';
import { KeepsLayoutContext } from '@/components/data';
import { colors, fonts, space, typography } from '@/constants/theme';
import { useMembership } from '@/store/session';
import type { Routes } from './routes';
import { screensOf } from './screensOf';
import { Sidebar } from './Sidebar';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<Routes>();

const BAR_HEIGHT = 58;

export function RoleTabs() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <KeepsLayoutContext value={isFocused}>
      <Tabs.Navigator
        // A browser's back button retraces every step; Android's goes home, then leaves.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        tabBar={(props) => (isWide ? <Sidebar /> : <BottomTabBar {...props} />)}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{
          lazy: false,
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarActiveTintColor: colors.ink,
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelStyle: styles.label,
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        }}
      >
        {screensOf(role).tabs.map(({ name, component, item }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(item.label),
              tabBarAccessibilityLabel: t(item.label),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? item.chosenIcon : item.icon}
                  size={23}
                  tone={focused ? 'ink' : 'secondary'}
                />
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </KeepsLayoutContext>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.hair, elevation: 0 },
  // The label may use its item's padding, which keeps five of them whole at 320 points.
  label: { ...typography.caption, fontFamily: fonts.semibold, marginHorizontal: -5, maxWidth: 200 },
});
