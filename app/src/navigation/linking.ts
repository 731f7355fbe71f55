import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { ADDRESSES, type Visitor } from './addresses';
import type { RouteName, StackRoutes } from './routes';
import { screensOf } from './screensOf';

function pathsOf(screens: { name: RouteName }[]) {
  return Object.fromEntries(
    screens.map(({ name }) => {
      const { visitors, ...path } = ADDRESSES[name];
      return [name, path];
    }),
  );
}

export function firstScreenOf(visitor: Visitor): keyof StackRoutes {
  if (visitor === 'signedOut') return 'SignIn';
  return visitor === 'newcomer' ? 'NoMembership' : 'Tabs';
}

function configFor(visitor: Visitor) {
  const { tabs, stacked } = screensOf(visitor);
  return {
    // Gives a deep link its way back.
    initialRouteName: visitor === 'signedOut' ? undefined : firstScreenOf(visitor),
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stacked) },
  };
}

let pathAwaitingSignIn: string | undefined;

export function linkingFor(visitor: Visitor): LinkingOptions<StackRoutes> {
  return {
    prefixes: [Linking.createURL('/'), 'kursiva://', 'https://*'],
    config: configFor(visitor),
    // React Navigation's own gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL: Linking.getInitialURL,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (visitor === 'signedOut') pathAwaitingSignIn = state ? undefined : path;
      return state;
    },
  };
}

/** Where a link that was opened before signing in leads this visitor. It is given once. */
export function takeAwaitedState(visitor: Visitor) {
  if (visitor === 'signedOut' || !pathAwaitingSignIn) return undefined;
  const state = getStateFromPath<StackRoutes>(pathAwaitingSignIn, configFor(visitor));
  pathAwaitingSignIn = undefined;
  return state;
}
