import { isStaff } from '@kursiva/core/contract/endpoint';
import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Stack, Text, Touchable, Wordmark } from '@/components';
import { colors, radius, space } from '@/constants/theme';
import { useMembership } from '@/store/session';
import { ADDRESSES } from './addresses';
import { MORE, tabsOf } from './menus';
import type { RouteName } from './routes';

/** The first segment of a route's path, such as `students`. */
function getPathRoot(routeName: string | undefined): string | undefined {
  const [, address] = Object.entries(ADDRESSES).find(([name]) => name === routeName) ?? [];
  return address?.path.split('/')[0];
}

/** The tab bar of a wide window. */
export function Sidebar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, institution } = useMembership();
  const tabs = tabsOf(role).filter(({ route }) => route !== 'More');
  const sections = isStaff(role) ? MORE : [];
  const items = [...tabs, ...sections];
  const isSection = (name?: string) => sections.some(({ route }) => route === name);

  const isOverTabs = useNavigationState((state) => state.type === 'stack');
  const chosen = useNavigationState((state) => {
    if (state.type === 'tab') return state.routes[state.index]?.name;
    const [tabsRoute, above] = state.routes;
    const item = items.find(({ route }) => getPathRoot(route) === getPathRoot(above?.name));
    return item?.route ?? tabsRoute?.state?.routes[tabsRoute.state.index ?? 0]?.name;
  });

  function open(name: RouteName) {
    if (!isSection(name)) return navigation.navigate('Tabs', { screen: name }, { pop: true });
    if (!isOverTabs) return navigation.dispatch(CommonActions.navigate(name));
    navigation.dispatch((stack) =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...stack.routes.slice(0, 1), { key: name, name }],
      }),
    );
  }

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap={0} style={styles.words}>
          <Wordmark />
          <Text variant="smallStrong" tone="accent">
            {t(`common.roles.${role}`)}
          </Text>
        </Stack>
        <Stack role="tablist" aria-label={t('navigation.menu')} gap={0} style={styles.menu}>
          {items.map(({ route, label, icon }) => {
            const tone = route === chosen ? 'inverse' : 'ink';
            return (
              <Touchable
                key={route}
                role="tab"
                aria-selected={route === chosen}
                onPress={() => open(route)}
                style={[styles.item, route === chosen && styles.chosen]}
              >
                <Icon name={icon} tone={tone} />
                <Text variant="medium" tone={tone}>
                  {t(label)}
                </Text>
              </Touchable>
            );
          })}
        </Stack>
        <Text variant="small" tone="secondary" style={styles.words}>
          {institution.name}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: 1, borderRightColor: colors.rule, backgroundColor: colors.page },
  content: {
    width: 232,
    flexGrow: 1,
    gap: 24,
    paddingHorizontal: space.card,
    paddingVertical: space.section,
  },
  words: { paddingHorizontal: space.card },
  menu: { flexGrow: 1 },
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.ink },
});
