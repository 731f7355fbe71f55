import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support/testServer';
import { button, field } from './test';

/** Taps through both steps of the sign-in screen that the page shows. */
export async function signInOnScreen(
  page: Page,
  server: TestServer,
  typed: string,
  sentTo = typed,
) {
  await field(page, 'E-mail or mobile number').fill(typed);
  await button(page, 'Send code').click();
  await field(page, 'One-time code').waitFor();
  await field(page, 'One-time code').fill(server.outbox.latestCode(sentTo));
  await button(page, 'Sign in').click();
}
