import type { Browser } from '@playwright/test';
import escapeHtml from 'escape-html';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { VIEWPORTS, type Screenshot } from './captureSuite';
import { OUTPUT_DIRECTORY } from './environment';

const STYLE = `
  body { margin: 0; background: #c9d0da; font: 600 14px sans-serif }
  section { display: grid; gap: 8px; padding: 8px; width: max-content }
  figure { margin: 0; width: min-content }
  img, a { display: block }
  a { margin: 12px }
  p { margin: 2px 0; font-weight: 400; overflow-wrap: anywhere; max-height: 34px; overflow: auto }
  .error { color: #c62828 }`;

const renderDocument = (title: string, body: string) =>
  `<!doctype html><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>${body}`;

const renderFigure = ({ title, path, errors, truncatedTexts }: Screenshot) => `<figure>
  <figcaption>${title}</figcaption><img src="${path}" alt="">
  <p class="error">${escapeHtml(errors.join(' · '))}</p>
  <p>${escapeHtml(truncatedTexts.join(' · '))}</p>
</figure>`;

function renderSheets(screenshots: Screenshot[]): string {
  const isDesktop = screenshots.some(({ width }) => width === VIEWPORTS.desktop.width);
  const columnCount = isDesktop ? 2 : 5;
  const sheetSize = isDesktop ? 6 : 10;
  let html = '';
  for (let start = 0; start < screenshots.length; start += sheetSize) {
    const figures = screenshots.slice(start, start + sheetSize).map(renderFigure);
    html += `<section style="grid-template-columns: repeat(${columnCount}, auto)">${figures.join('')}</section>`;
  }
  return html;
}

const getVariant = ({ language, width }: Screenshot) => `${language}-${width}`;

/** Writes an HTML page for each language and width, a PNG of each of its sheets, and an index. */
export async function writeContactSheets(browser: Browser, screenshots: Screenshot[]) {
  const variants = [...new Set(screenshots.map(getVariant))].sort();
  const page = await browser.newPage();
  for (const variant of variants) {
    const body = renderSheets(
      screenshots.filter((screenshot) => getVariant(screenshot) === variant),
    );
    const htmlPath = `${OUTPUT_DIRECTORY}/${variant}.html`;
    await writeFile(htmlPath, renderDocument(variant, body));
    await page.goto(pathToFileURL(htmlPath).href);
    for (const [index, sheet] of (await page.locator('section').all()).entries()) {
      const sheetNumber = String(index + 1).padStart(2, '0');
      await sheet.screenshot({ path: `${OUTPUT_DIRECTORY}/sheets/${variant}-${sheetNumber}.png` });
    }
  }
  const links = variants.map((variant) => `<a href="${variant}.html">${variant}</a>`);
  await writeFile(`${OUTPUT_DIRECTORY}/index.html`, renderDocument('Screenshots', links.join('')));
}
