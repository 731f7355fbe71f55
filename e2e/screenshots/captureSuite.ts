import type { Language } from '@kursiva/core/rules/language';
import type { Browser, ViewportSize } from '@playwright/test';
import { collectConsoleErrors, openApp, redirectApiRequests } from '../support/browser';
import { METRO_URL } from '../support/exportApp';
import { OUTPUT_DIRECTORY } from './environment';
import { findAxeViolations, findTextOverflow } from './pageChecks';
import { PageDriver } from './PageDriver';
import { getTitle, type Scenario, type Suite } from './scenario';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

const LOAD_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 8_000;

export interface Screenshot {
  title: string;
  /** Relative to `OUTPUT_DIRECTORY`. */
  path: string;
  language: Language;
  width: number;
  errors: string[];
  /** Texts that end in an ellipsis. They are listed for review and are not errors. */
  truncatedTexts: string[];
}

interface CaptureOptions {
  language: Language;
  viewports: ViewportSize[];
  runsAxe?: boolean;
  deviceScaleFactor?: number;
}

/** Runs each scenario of `suite` once and captures it in every viewport. */
export async function captureSuite(browser: Browser, suite: Suite, options: CaptureOptions) {
  const { language, viewports, runsAxe, deviceScaleFactor } = options;
  const context = await browser.newContext({
    baseURL: METRO_URL ?? suite.caller.url,
    viewport: viewports[0],
    deviceScaleFactor,
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    reducedMotion: 'reduce',
  });
  await redirectApiRequests(context, suite.caller.url);
  const consoleErrors = collectConsoleErrors(context);
  const screenshots: Screenshot[] = [];

  async function openPage() {
    const page = await context.newPage();
    page.setDefaultTimeout(LOAD_TIMEOUT_MS);
    await openApp(page, suite.caller, '/', language);
    const driver = new PageDriver(page, language);
    await driver.interceptRequests();
    await page.getByRole('heading').first().waitFor();
    await driver.waitForIdle();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return driver;
  }

  async function saveScreenshot({ page }: PageDriver, title: string, knownErrors: string[] = []) {
    const width = page.viewportSize()?.width ?? 0;
    const path = `${language}-${width}/${title}.png`;
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${path}`, timeout: LOAD_TIMEOUT_MS });
    const { overflowingTexts, truncatedTexts } = await findTextOverflow(page);
    const errors = [
      ...knownErrors,
      ...consoleErrors.splice(0),
      ...overflowingTexts.map((text) => `text overflow: ${text}`),
    ];
    screenshots.push({ title, path, language, width, errors, truncatedTexts });
    for (const error of errors) console.error(`${path}: ${error}`);
  }

  async function captureScenario(driver: PageDriver, scenario: Scenario) {
    const title = getTitle(suite, scenario);
    await driver.navigateTo(scenario.path);
    await scenario.steps?.(driver);
    // Reversed, so that the next scenario's steps run in the first viewport again.
    for (const viewport of viewports.toReversed()) {
      await driver.page.setViewportSize(viewport);
      await driver.waitForIdle();
      // Both phone viewports render the same markup, so axe skips the small one.
      const isAudited = runsAxe && viewport !== VIEWPORTS.smallPhone;
      await saveScreenshot(driver, title, isAudited ? await findAxeViolations(driver.page) : []);
      if (viewport === VIEWPORTS.phone && (await driver.scrollToEnd())) {
        await driver.waitForIdle();
        await saveScreenshot(driver, `${title}-end`);
      }
    }
  }

  let driver: PageDriver | undefined;
  for (const scenario of suite.scenarios) {
    driver ??= await openPage();
    try {
      await captureScenario(driver, scenario);
      if (driver.networkMode === 'online') continue;
    } catch (error) {
      const message = `scenario failed: ${String(error).slice(0, 300)}`;
      await saveScreenshot(driver, getTitle(suite, scenario), [message]);
    }
    // A new page keeps a failure, real or simulated, from affecting the next scenario.
    await driver.page.close();
    driver = undefined;
  }
  await context.close();
  return screenshots;
}
