import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { linkingFor, takeAwaitedState } from './linking';
import type { StackRoutes } from './routes';
import { screensOf } from './screensOf';
import { useVisitor } from './useVisitor';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.ink,
    background: colors.page,
    border: colors.rule,
  },
};

interface NavigationProps {
  onReady: () => void;
  children: ReactNode;
}

export function Navigation({ onReady, children }: NavigationProps) {
  const visitor = useVisitor();
  const container = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    const awaited = takeAwaitedState(visitor);
    if (awaited) container.resetRoot(awaited);
  }, [container, visitor]);

  /** What is a tab differs by role, so a screen above the tabs opens one by its name alone. */
  function openAsTab({ payload = {} }: NavigationAction) {
    const { name, params }: { name?: string; params?: object } = payload;
    const tab = screensOf(visitor).tabs.find((screen) => screen.name === name);
    if (tab) container.navigate('Tabs', { screen: tab.name, params }, { pop: true });
    else if (name) console.error(`The screen ${name} is not open to: ${visitor}`);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      linking={linkingFor(visitor)}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Kursiva` : 'Kursiva'),
      }}
      onReady={onReady}
      onUnhandledAction={openAsTab}
    >
      {children}
    </NavigationContainer>
  );
}
