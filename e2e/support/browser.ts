import type { Language } from '@kursiva/core/rules/language';
import type { BrowserContext, ConsoleMessage, Page } from '@playwright/test';
import type { Caller } from '../../dev/caller';
import { METRO_URL } from './exportApp';

export const isApi = (url: URL) => url.pathname.startsWith('/api/');

/** Sends API requests to `serverUrl` when Metro serves the app, since Metro is then its origin. */
export async function redirectApiRequests(context: BrowserContext, serverUrl: string) {
  const metroUrl = METRO_URL;
  if (!metroUrl) return;
  await context.route(isApi, (route) =>
    route.continue({ url: route.request().url().replace(metroUrl, serverUrl) }),
  );
}

/** Chromium also logs 4xx responses and network failures of API requests, which the app handles. */
const isUnexpectedError = (message: ConsoleMessage) =>
  message.type() === 'error' &&
  !(/status of 4\d\d|net::ERR_/.test(message.text()) && message.location().url.includes('/api/'));

/** Returns an array to which every console error and uncaught exception of `context` is appended. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('console', (message) => isUnexpectedError(message) && errors.push(message.text()));
  context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
  return errors;
}

interface OpenAppOptions {
  caller: Caller;
  path: string;
  language: Language;
  /** Sets the stored clock skew, as an earlier response from the server would have. */
  serverTime: Date;
}

/** Opens the app at `path`, signed in as `caller`, with otherwise empty storage. */
export async function openApp(page: Page, { caller, path, language, serverTime }: OpenAppOptions) {
  const serializeStore = (state: object) => JSON.stringify({ state, version: 0 });
  const session = caller.token && {
    'kursiva.token': caller.token,
    'kursiva.clock': serializeStore({ skewMs: serverTime.getTime() - Date.now() }),
    'kursiva.session': serializeStore({
      account: await caller.call('getAccount', {}),
      membershipId: caller.membershipId,
    }),
  };
  await page.goto('/api/health');
  await page.evaluate(
    (items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    },
    { ...session, 'kursiva.preferences': serializeStore({ language }) },
  );
  await page.goto(path);
}
