import type { ComponentType } from 'react';
import { ADDRESSES, type Visitor } from './addresses';
import { tabsOf } from './menus';
import type { RouteName, ScreenProps } from './routes';
import * as screens from './screens';

const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = screens;

/** A visitor's screens: their tabs, and those that open above the tabs. */
export function screensOf(visitor: Visitor) {
  const allowed = (Object.keys(ADDRESSES) as RouteName[]).flatMap((name) => {
    // Each component's props were checked against its own route above.
    const component = SCREENS[name] as ComponentType;
    return ADDRESSES[name].visitors.includes(visitor) ? { name, component } : [];
  });
  const menu = visitor === 'signedOut' || visitor === 'newcomer' ? [] : tabsOf(visitor);
  return {
    tabs: menu.flatMap((item) =>
      allowed.filter(({ name }) => name === item.route).map((screen) => ({ ...screen, item })),
    ),
    stacked: allowed.filter(({ name }) => !menu.some(({ route }) => route === name)),
  };
}
