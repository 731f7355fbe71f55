import type { Browser } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { captureSuite, VIEWPORTS } from './captureSuite';
import { OUTPUT_DIRECTORY } from './environment';
import { filterSuites, type Suite } from './scenario';

const IMAGE_DIRECTORY = fileURLToPath(new URL('../../docs/images', import.meta.url));

const README_IMAGES = [
  {
    fileName: 'phone.png',
    viewport: VIEWPORTS.phone,
    titles: ['owner-dashboard', 'owner-calendar', 'owner-editor-clash', 'owner-pool'],
  },
  {
    fileName: 'money.png',
    viewport: VIEWPORTS.phone,
    titles: ['owner-collections', 'owner-collect', 'owner-reports', 'parent-home'],
  },
  { fileName: 'desktop.png', viewport: VIEWPORTS.desktop, titles: ['owner-calendar'] },
];

const STYLE = `
  main { display: flex; gap: 24px; padding: 24px; width: max-content; background: #dde2e9 }
  img { border-radius: 20px }`;

/** Captures each image's scenarios in Turkish and composes them side by side, in suite order. */
export async function writeReadmeImages(browser: Browser, suites: Suite[]) {
  const page = await browser.newPage();
  for (const { fileName, viewport, titles } of README_IMAGES) {
    let html = '';
    for (const suite of filterSuites(suites, (title) => titles.includes(title))) {
      const screenshots = await captureSuite(browser, suite, { language: 'tr', viewport });
      for (const { path } of screenshots.filter(({ title }) => titles.includes(title))) {
        const base64 = await readFile(`${OUTPUT_DIRECTORY}/${path}`, 'base64');
        html += `<img width="${viewport.width}" src="data:image/png;base64,${base64}">`;
      }
    }
    await page.setContent(`<style>${STYLE}</style><main>${html}</main>`);
    await page.locator('main').screenshot({ path: `${IMAGE_DIRECTORY}/${fileName}` });
    console.log(`Wrote ${IMAGE_DIRECTORY}/${fileName}`);
  }
}
