import type { Language } from '@kursiva/core/rules/language';
import type { Browser, ViewportSize } from '@playwright/test';
import { findAxeViolations } from '../support/axe';
import { collectConsoleErrors, openApp, redirectApiRequests } from '../support/browser';
import { METRO_URL } from '../support/exportApp';
import { NOW, OUTPUT_DIRECTORY } from './environment';
import { findTextOverflow } from './findTextOverflow';
import { PageDriver } from './PageDriver';
import { getTitle, type Scenario, type Suite } from './scenario';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

/** Returns the standard viewport of `width`, or else one with a phone's height. */
export const getViewport = (width: number): ViewportSize =>
  Object.values(VIEWPORTS).find((viewport) => viewport.width === width) ?? {
    ...VIEWPORTS.phone,
    width,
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
  viewport: ViewportSize;
  runsAxe?: boolean;
}

/** Runs and captures each scenario of `suite`. A screen that scrolls is captured at its end too. */
export async function captureSuite(browser: Browser, suite: Suite, options: CaptureOptions) {
  const { language, viewport, runsAxe } = options;
  const context = await browser.newContext({
    baseURL: METRO_URL ?? suite.caller.url,
    viewport,
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    reducedMotion: 'reduce',
  });
  await redirectApiRequests(context, suite.caller.url);
  const consoleErrors = collectConsoleErrors(context);
  const screenshots: Screenshot[] = [];

  async function openPage() {
    const page = await context.newPage();
    page.setDefaultTimeout(LOAD_TIMEOUT_MS);
    await openApp(page, { caller: suite.caller, path: '/', language, serverTime: new Date(NOW) });
    const driver = new PageDriver(page, language);
    await driver.interceptRequests();
    await page.getByRole('heading').first().waitFor();
    await driver.waitForIdle();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return driver;
  }

  async function saveScreenshot({ page }: PageDriver, title: string, knownErrors: string[] = []) {
    const { width } = viewport;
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
    await driver.waitForIdle();
    await saveScreenshot(driver, title, runsAxe ? await findAxeViolations(driver.page) : []);
    if (await driver.scrollToEnd()) {
      await driver.waitForIdle();
      await saveScreenshot(driver, `${title}-end`);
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
