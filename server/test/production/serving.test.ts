import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';

const webBuild = await mkdtemp(join(tmpdir(), 'kursiva-web-'));
await mkdir(join(webBuild, '_expo'));
await writeFile(join(webBuild, 'index.html'), '<title>Kursiva</title>');
await writeFile(join(webBuild, '_expo/app-1a2b.js'), '// Kursiva\n'.repeat(500));
afterAll(() => rm(webBuild, { recursive: true }));

const server = sharedServer({ webBuild, environment: { TRUSTED_PROXIES: '127.0.0.1' } });

test('any screen’s address opens the app, and a missing file is not found', async () => {
  expect(await (await fetch(`${server.url}/invite/7KQ4M2XD`)).text()).toBe(
    '<title>Kursiva</title>',
  );
  expect((await fetch(`${server.url}/_expo/app-old.js`)).status).toBe(404);
});

test('the app’s JavaScript is compressed and cached for good', async () => {
  const { headers } = await fetch(`${server.url}/_expo/app-1a2b.js`, {
    headers: { 'Accept-Encoding': 'gzip' },
  });
  expect(headers.get('Content-Encoding')).toBe('gzip');
  expect(headers.get('Cache-Control')).toContain('immutable');
});

test('behind a trusted proxy the limit follows the true address, not what the caller put before it', async () => {
  const request = (index, forwarded) =>
    server.nobody.send(
      'requestCode',
      { identifier: `user${index}@example.com` },
      { headers: { 'X-Forwarded-For': forwarded } },
    );
  const responses = await Promise.all(
    Array.from({ length: 201 }, (_, index) => request(index, `198.51.100.${index}, 203.0.113.7`)),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await request(0, '203.0.113.8')).status).toBe(200);
});
