import { LANGUAGES } from '@kursiva/core/rules/language';
import type { Browser } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import exportApp from '../support/exportApp';
import { captureSuite, getViewport, VIEWPORTS, type Screenshot } from './captureSuite';
import { writeContactSheets } from './contactSheets';
import { OUTPUT_DIRECTORY, withDemoEnvironment } from './environment';
import { writeReadmeImages } from './readmeImages';
import { filterSuites, findUncoveredRoutes, type Suite } from './scenario';
import { createSuites } from './suites';

const USAGE = `npm run screens -- [pattern…] [options]

Captures the scenarios whose title, such as owner-calendar, matches a pattern (default: all).

  --language tr|en       Capture only this language
  --width <points>       Viewport width; may be repeated (default: 390, 320 and 1280)
  --workers <count>      Number of pages that run in parallel (default: 2)
  --database <name>      Keep the demo school in this database and reuse it
  --skip-axe             Skip the accessibility audit
  --skip-build           Reuse the web build in dev/dist
  --readme               Write the images in docs/images instead`;

const { values: options, positionals: patterns } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', multiple: true },
    width: { type: 'string', multiple: true },
    workers: { type: 'string', default: '2' },
    database: { type: 'string' },
    'skip-axe': { type: 'boolean' },
    'skip-build': { type: 'boolean' },
    readme: { type: 'boolean' },
    help: { type: 'boolean' },
  },
});
const languages = LANGUAGES.filter((language) => options.language?.includes(language) ?? true);
const viewports = options.width?.map(Number).map(getViewport) ?? Object.values(VIEWPORTS);
const workerCount = Number(options.workers);
const titlePattern = new RegExp(patterns.join('|'));

const hasValidOptions =
  languages.length > 0 && viewports.every(({ width }) => width > 0) && workerCount >= 1;
if (options.help || !hasValidOptions) {
  console.log(USAGE);
  process.exit(options.help ? 0 : 1);
}

async function captureSuites(browser: Browser, suites: Suite[]): Promise<Screenshot[]> {
  const jobs = languages.flatMap((language) =>
    viewports.flatMap((viewport) => suites.map((suite) => ({ language, viewport, suite }))),
  );
  const sharedIterator = jobs.entries();
  const results: Screenshot[][] = [];
  async function runWorker() {
    for (const [index, { language, viewport, suite }] of sharedIterator) {
      const runsAxe = !options['skip-axe'];
      results[index] = await captureSuite(browser, suite, { language, viewport, runsAxe });
      console.log(
        `${language}-${viewport.width} ${suite.name}: ${suite.scenarios.length} scenarios`,
      );
    }
  }
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return results.flat();
}

console.log('Preparing the web build and the demo school.');
if (!options['skip-build']) exportApp();
await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

await withDemoEnvironment(options.database, async (server, browser) => {
  const allSuites = await createSuites(server);
  if (options.readme) return writeReadmeImages(browser, allSuites);

  const suites = filterSuites(allSuites, (title) => titlePattern.test(title));
  if (suites.length === 0) throw new Error(`No scenario title matches ${titlePattern}`);
  const screenshots = await captureSuites(browser, suites);
  await writeContactSheets(browser, screenshots);

  const uncoveredRoutes = findUncoveredRoutes(allSuites);
  for (const route of uncoveredRoutes) console.error(`Route ${route} has no scenario.`);
  const errorCount = uncoveredRoutes.length + screenshots.flatMap(({ errors }) => errors).length;
  console.log(
    `${screenshots.length} screenshots, ${errorCount} errors: ${OUTPUT_DIRECTORY}/index.html`,
  );
  if (errorCount > 0) process.exitCode = 1;
});
