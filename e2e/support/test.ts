import type { Language } from '@kursiva/core/rules/language';
import { test as base, expect, type Page } from '@playwright/test';
import type { Caller } from '../../dev/caller';
import { createSchool, type School } from '../../server/test/support/school';
import { START, startTestServer, type TestServer } from '../../server/test/support/testServer';
import { collectConsoleErrors, isApi, openApp, redirectApiRequests } from './browser';
import { METRO_URL, WEB_BUILD } from './exportApp';

export { expect };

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
      await redirectApiRequests(context, server.url);
      const errors = collectConsoleErrors(context);
      await provide();
      expect(errors, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],

  school: async ({ server }, provide) => provide(await createSchool(server)),

  open: ({ page, server }, provide) =>
    provide((caller, path = '/', language = 'en') =>
      openApp(page, { caller, path, language, serverTime: server.clock.now() }),
    ),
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
