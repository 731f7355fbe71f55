import { isStaff } from '@kursiva/core/contract/endpoint';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useIsWide } from '@/components';
import { membershipOf, useSession } from '@/store/session';
import { MORE } from './menus';

/** For a screen that is a tab or a sidebar entry to some, and is opened from another to the rest. */
export function useShowsBack(): boolean {
  const { name, key } = useRoute();
  const role = useSession((session) => membershipOf(session)?.role);
  const isWide = useIsWide();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const isOverTabs = useNavigationState((state) => state.routes[1]?.key === key);
  const isInSidebar = isWide && role && isStaff(role) && MORE.some(({ route }) => route === name);
  return !isTab && !(isInSidebar && isOverTabs);
}
