import { ROLES } from '@kursiva/core/contract/endpoint';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Linking, Platform } from 'react-native';
import { App } from '@/App';
import * as fileTabs from '@/features/students/fileTabs';
import { ADDRESSES, type Visitor } from '@/navigation/addresses';
import * as screens from '@/navigation/screens';
import { setClock } from '@/store/clock';
import { serve, type Handlers } from './support/api';
import { findNativeViolations } from './support/nativeViolations';
import { accountOf, signInAs } from './support/render';
import { createStubHandlers, STUB_DATE, STUB_ID, type StubVariant } from './support/stubHandlers';

jest.mock('expo-file-system', () => jest.requireActual('./documents/phoneDisk'));

interface Route {
  name: string;
  path: string;
  visitor: Visitor;
}

const COMPONENTS = { ...screens, ...fileTabs } as Record<string, unknown>;

const ROUTES = Object.entries(ADDRESSES).flatMap(([name, address]): Route[] => {
  const { path, screens: tabs = {} } = address;
  // Managers share the owner's layouts, and students the parent's.
  const roles = address.visitors.filter((visitor) =>
    ['owner', 'teacher', 'parent'].includes(visitor),
  );
  const visitors = roles.length > 0 ? roles : address.visitors;
  return [
    ...visitors.map((visitor) => ({ name, path, visitor })),
    ...Object.entries(tabs).map(([tabName, tabPath]): Route => ({
      name: tabName,
      path: `${path}/${tabPath}`,
      visitor: 'owner',
    })),
  ];
});

function buildDeepLink(path: string): string {
  const resolvedPath = path
    .replace(/:\w+Id/g, STUB_ID)
    .replace(/:\w+Date/g, STUB_DATE)
    .replace(/\/:\w+\?/, '');
  return `kursiva://${resolvedPath}`;
}

async function waitForNetworkIdle(): Promise<void> {
  const { calls } = jest.mocked(fetch).mock;
  let requestCount: number;
  do {
    requestCount = calls.length;
    await act(() => jest.advanceTimersByTimeAsync(0));
  } while (calls.length > requestCount);
}

async function launchAtRoute({ name, path, visitor }: Route, handlers: Handlers): Promise<void> {
  const roles = ROLES.filter((role) => role === visitor);
  serve({ ...handlers, getAccount: () => accountOf(...roles) });
  setClock(`${STUB_DATE}T09:00:00+03:00`);
  if (visitor !== 'signedOut') await signInAs(...roles);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(buildDeepLink(path));
  render(<App />);
  await waitFor(() => screen.UNSAFE_getByType(COMPONENTS[name] as ComponentType));
  await waitForNetworkIdle();
}

jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');
beforeEach(() => consoleError.mockClear());

// The other two variants reach no platform-specific code, so each runs under one preset only.
const VARIANTS: StubVariant[] = ['full', Platform.OS === 'ios' ? 'minimal' : 'empty'];

describe.each(VARIANTS)('with %s responses', (variant) => {
  const handlers = createStubHandlers(variant);

  test.each(ROUTES)('a cold start from a link renders $name for $visitor', async (route) => {
    await launchAtRoute(route, handlers);
    expect(findNativeViolations(screen.toJSON())).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  });
});
