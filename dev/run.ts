import { exitWithReason, failWith } from '@kursiva/server/runCommand';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { serveForDevelopment } from './server/serveForDevelopment';

const appPort = process.env.APP_PORT ?? '8081';

async function checkAppPort(): Promise<void> {
  const probe = createServer().listen(Number(appPort));
  await once(probe, 'listening').catch(
    failWith(`Stop what is using port ${appPort}, or set APP_PORT to a free one`),
  );
  await once(probe.close(), 'close');
}

function startExpo(apiUrl: string): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', appPort], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without a terminal, nobody scans the QR code or opens DevTools.
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      API_URL: apiUrl,
    },
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const ending of ['SIGINT', 'SIGTERM', 'exit']) process.on(ending, () => expo.kill());
}

try {
  await checkAppPort();
  startExpo(await serveForDevelopment(`http://localhost:${appPort}`));
} catch (error) {
  exitWithReason(error);
}
