import { ADDRESSES } from '../../app/src/navigation/addresses';
import type { RouteName, Routes } from '../../app/src/navigation/routes';
import type { Caller } from '../../dev/caller';
import type { PageDriver } from './PageDriver';

/** One screen in one state. */
export interface Scenario {
  name: string;
  /** The route, and its nested tab route if it has one. */
  routes: string[];
  path: string;
  /** Interactions that reach the state once `path` is open. They must not write to the server. */
  steps?: (driver: PageDriver) => Promise<unknown>;
}

/** Scenarios that run in order in one page, signed in as `caller`. */
export interface Suite {
  name: string;
  caller: Caller;
  scenarios: Scenario[];
}

export function defineScenario<Route extends RouteName>(
  name: string,
  route: Route,
  params?: Routes[Route],
  steps?: Scenario['steps'],
): Scenario {
  const address = ADDRESSES[route];
  const query = new URLSearchParams(
    Object.entries(params ?? {}).map(([key, value]) => [key, String(value)]),
  );
  function extractParam(key: string) {
    const value = query.get(key);
    query.delete(key);
    return value ?? '';
  }
  const tab = extractParam('screen');
  const tabPaths: Record<string, string> = address.screens ?? {};
  const segments = [
    address.path.replace(/:(\w+)\??/g, (_, key) => extractParam(key)),
    tabPaths[tab],
  ];
  const path = `/${segments.filter(Boolean).join('/')}${query.size > 0 ? `?${query}` : ''}`;
  return { name, routes: [route, tab], path, steps };
}

/** Returns steps that tap each of `labels`, given as catalogue keys or literal text. */
export const tapEach =
  (...labels: string[]) =>
  async (driver: PageDriver) => {
    for (const label of labels) await driver.tap(label);
  };

/** The screenshot's file name without its extension, such as `owner-calendar`. */
export const getTitle = (suite: Suite, scenario: Scenario) => `${suite.name}-${scenario.name}`;

export function filterSuites(suites: Suite[], matchesTitle: (title: string) => boolean): Suite[] {
  return suites
    .map((suite) => ({
      ...suite,
      scenarios: suite.scenarios.filter((scenario) => matchesTitle(getTitle(suite, scenario))),
    }))
    .filter(({ scenarios }) => scenarios.length > 0);
}

export function findUncoveredRoutes(suites: Suite[]): string[] {
  const scenarios = suites.flatMap((suite) => suite.scenarios);
  const coveredRoutes = new Set(scenarios.flatMap(({ routes }) => routes));
  return Object.entries(ADDRESSES)
    .flatMap(([route, { screens = {} }]) => [route, ...Object.keys(screens)])
    .filter((route) => !coveredRoutes.has(route));
}
