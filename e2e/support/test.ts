import type { Language } from '@kursiva/core/rules/language';
import { test as base, expect, type ConsoleMessage, type Page } from '@playwright/test';
import type { Caller } from '../../dev/caller';
import { createSchool, type School } from '../../server/test/support/school';
import { START, startTestServer, type TestServer } from '../../server/test/support/testServer';
import { METRO_URL, WEB_BUILD } from './exportApp';

export { expect };

const isApi = (url: URL) => url.pathname.startsWith('/api/');

/** Chromium logs each refusal and each cut connection, which are the app's daily business. */
const isFault = (message: ConsoleMessage) =>
  message.type() === 'error' &&
  !(/status of 4\d\d|net::ERR_/.test(message.text()) && message.location().url.includes('/api/'));

interface Fixtures {
  /** A new institution with its owner and one branch. */
  school: School;
  /** Opens the app at a path, signed in as this caller on a device that remembers nothing else. */
  open: (caller: Caller, path?: string, language?: Language) => Promise<void>;
  cleanRun: void;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webBuild: WEB_BUILD });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(METRO_URL ?? server.url),

  cleanRun: [
    async ({ context, server }, provide) => {
      server.clock.set(START);
      server.outbox.smsOutcome = 'accepted';
      await server.query('delete from rate_limits');
      const metroUrl = METRO_URL;
      if (metroUrl) {
        await context.route(isApi, (route) =>
          route.continue({ url: route.request().url().replace(metroUrl, server.url) }),
        );
      }
      const faults: string[] = [];
      context.on('console', (message) => isFault(message) && faults.push(message.text()));
      context.on('weberror', (failure) => faults.push(String(failure.error().stack)));
      await provide();
      expect(faults, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],

  school: async ({ server }, provide) => provide(await createSchool(server)),

  open: ({ page }, provide) =>
    provide(async (caller, path = '/', language = 'en') => {
      const saved = (state: object) => JSON.stringify({ state, version: 0 });
      const account = await caller.call('getAccount', {});
      await page.goto('/api/health');
      await page.evaluate(
        (items) => {
          localStorage.clear();
          Object.assign(localStorage, items);
        },
        {
          'kursiva.token': caller.token,
          'kursiva.session': saved({ account, membershipId: caller.membershipId }),
          'kursiva.preferences': saved({ language }),
        },
      );
      await page.goto(path);
    }),
});

/** Makes the server unreachable, also across a reload, until the result is called. */
export async function cutOffServer(page: Page) {
  let cut = true;
  await page.route(isApi, (route) => (cut ? route.abort() : route.fallback()));
  return async () => {
    cut = false;
  };
}

/** Text on the screen in front. Screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).click();
}

/** Presses a button of the dialog or sheet in front. */
export const confirmWith = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
