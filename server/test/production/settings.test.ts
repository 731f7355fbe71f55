import { parse } from 'dotenv';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/settings';

const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
const secret = '9f2c41d07be8a35612fe0c4d8a7b9e63d15c20f84ab7396e0d2c5f18a4b7e963';
const complete = { ...parse(example), TOKEN_SECRET: secret, DOCUMENT_KEYS: secret };

test('.env.example names every setting, and holds no usable secret', () => {
  for (const name of Object.keys(readSettings(complete))) expect(example).toContain(`${name}=`);
  expect(() => readSettings(parse(example))).toThrow(/^Set TOKEN_SECRET to /);
});

test.each([
  ['DATABASE_URL', undefined],
  ['PUBLIC_URL', 'app.example.com'],
  ['TOKEN_SECRET', 'secret'],
  ['TOKEN_SECRET', 'changeme'.repeat(8)],
  ['DOCUMENT_KEYS', 'abc123'],
  ['DOCUMENT_KEYS', '0'.repeat(64)],
  ['SMTP_URL', ' '],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', 'http'],
])('%s set to %j is refused by name', (name, value) => {
  expect(() => readSettings({ ...complete, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to [^\\n]+\\.$`),
  );
});
