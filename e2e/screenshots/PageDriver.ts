import type { Language } from '@kursiva/core/rules/language';
import type { Page, Request } from '@playwright/test';
import { en, tr } from '../../app/src/i18n/catalogues';
import { isApi } from '../support/browser';

const flattenCatalogue = (catalogue: object, prefix = ''): [string, string][] =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );

const TRANSLATIONS = { en: new Map(flattenCatalogue(en)), tr: new Map(flattenCatalogue(tr)) };

/** Longer than the debounce of the app's searches and clash checks. */
const DEBOUNCE_MS = 300;

/** How API requests are handled. In `pending` mode they never get a response. */
export type NetworkMode = 'online' | 'offline' | 'pending' | 'serverError';

/** Drives the app in either language. A `label` is a catalogue key or literal text. */
export class PageDriver {
  networkMode: NetworkMode = 'online';
  private readonly inFlightRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {}

  async interceptRequests() {
    this.page.on('requestfinished', (request) => this.inFlightRequests.delete(request));
    this.page.on('requestfailed', (request) => this.inFlightRequests.delete(request));
    await this.page.route(isApi, (route, request) => {
      if (this.networkMode === 'pending') return undefined;
      if (this.networkMode === 'offline') return route.abort();
      // A 500 would count as a console error. The app reads `code`, not the status.
      if (this.networkMode === 'serverError')
        return route.fulfill({ status: 424, json: { code: 'server_error' } });
      this.inFlightRequests.add(request);
      return route.fallback();
    });
  }

  /** Closes open dialogs and navigates through the History API, which avoids a page load. */
  async navigateTo(path: string) {
    for (let dialogCount = await this.dialogs.count(); dialogCount > 0; dialogCount--) {
      await this.page.keyboard.press('Escape');
      await this.confirmDiscard();
    }
    await this.page.evaluate((url) => {
      history.pushState({}, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.confirmDiscard();
  }

  async tap(label: string) {
    const root = await this.getActiveRoot();
    const pattern = this.getLabelPattern(label);
    const controls = root.locator('button, [role][tabindex="0"]:not([aria-disabled="true"])');
    await controls
      .and(root.getByLabel(pattern))
      .or(controls.getByText(pattern))
      .and(root.locator(':not([disabled], [disabled] *)'))
      .filter({ visible: true })
      .first()
      .click();
    await this.waitForIdle();
  }

  async fill(label: string, value: string) {
    const root = await this.getActiveRoot();
    await root
      .getByLabel(this.getLabelPattern(label))
      .and(root.locator('input, textarea'))
      .filter({ visible: true })
      .first()
      .fill(value);
    await this.page.waitForTimeout(DEBOUNCE_MS);
    await this.waitForIdle();
  }

  /** Scrolls to the end of content that is up to three viewports long. Returns whether it did. */
  scrollToEnd(): Promise<boolean> {
    return this.page.evaluate(() => {
      const centerElement = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
      for (let element = centerElement; element; element = element.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(element);
        if (overflowY !== 'auto' || overflowX === 'auto') continue;
        const hiddenHeight = element.scrollHeight - element.clientHeight - element.scrollTop;
        if (hiddenHeight < 100 || hiddenHeight > 2 * element.clientHeight) return false;
        element.scrollTop = element.scrollHeight;
        return true;
      }
      return false;
    });
  }

  /** Waits until no API request is in flight and the DOM has stopped changing. */
  async waitForIdle() {
    do {
      await this.page.evaluate(
        async ({ idleMs, timeoutMs }) => {
          const deadline = performance.now() + timeoutMs;
          let mutatedAt = performance.now();
          const observer = new MutationObserver(() => (mutatedAt = performance.now()));
          observer.observe(document.body, { subtree: true, childList: true, attributes: true });
          do {
            await new Promise(requestAnimationFrame);
            await new Promise((resolve) => requestIdleCallback(resolve, { timeout: idleMs }));
          } while (performance.now() - mutatedAt < idleMs && performance.now() < deadline);
          observer.disconnect();
          await document.fonts.ready;
        },
        { idleMs: 120, timeoutMs: 3000 },
      );
    } while (this.inFlightRequests.size > 0);
  }

  private get dialogs() {
    return this.page.locator('[aria-modal="true"]');
  }

  /** The topmost dialog, or the body when none is open. */
  private async getActiveRoot() {
    return (await this.dialogs.count()) > 0 ? this.dialogs.last() : this.page.locator('body');
  }

  /** Confirms the "discard changes" dialog if it is open. */
  private async confirmDiscard() {
    await this.waitForIdle();
    if (await this.page.getByText(this.getLabelPattern('kit.discardTitle')).isVisible())
      await this.tap('kit.discard');
  }

  /** Matches the whole translated text, with any value for each `{{placeholder}}`. */
  private getLabelPattern(label: string): RegExp {
    const text = TRANSLATIONS[this.language].get(label) ?? label;
    return new RegExp(`^${text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.+')}$`);
  }
}
