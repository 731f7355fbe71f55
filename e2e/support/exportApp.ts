import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const DEV_PROJECT = fileURLToPath(new URL('../../dev', import.meta.url));

export const WEB_BUILD = `${DEV_PROJECT}/dist`;

/** A running Metro to take the app from, which saves an export after each edit. */
export const METRO_URL = process.env.E2E_APP_URL;

export default function exportApp() {
  if (METRO_URL) return;
  execSync('npm run export', { cwd: DEV_PROJECT, env: { ...process.env, API_URL: undefined } });
}
