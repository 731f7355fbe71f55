import { z } from 'zod';

const dailyCap = (usual: number) =>
  z.coerce.number().int().nonnegative().default(usual).describe('a whole number');

const documentKey = z
  .string()
  .trim()
  .regex(/^[\da-f]{64}$/i)
  .refine((key) => new Set(key).size >= 10)
  .transform((key) => Buffer.from(key, 'hex'));

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL address such as postgres://user:password@host/kursiva'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .describe('the address at which users reach this server, such as https://app.example.com'),
  TOKEN_SECRET: z
    .string()
    .min(32)
    .refine((secret) => new Set(secret).size >= 10)
    .describe('at least 32 random characters, such as the output of `openssl rand -hex 32`'),
  DOCUMENT_KEYS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.tuple([documentKey], documentKey))
    .describe(
      'the output of `openssl rand -hex 32`, followed by any older keys, with commas between',
    ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe('a mail server’s address such as smtps://user:password@mail.example.com'),
  MAIL_FROM: z.email().describe('the e-mail address that sign-in codes come from'),
  CONTACT_EMAIL: z.email().describe('the e-mail address shown when a trial has ended'),
  HOST: z.string().default('0.0.0.0').describe('an address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('a port number'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe('IP addresses or subnets, separated by commas'),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'])
    .default('info')
    .describe('error, warn, info or debug'),
  SMS_DAILY_CAP: dailyCap(2000),
  SMS_TRIAL_DAILY_CAP: dailyCap(200),
  SMS_SIGN_IN_DAILY_CAP: dailyCap(2000),
});

export type Settings = z.output<typeof environment>;

/** Throws one sentence that names the first setting that is missing or weak. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const wrong = Object.entries(environment.shape).find(
    ([name, rule]) => !rule.safeParse(given[name]).success,
  );
  if (wrong) throw new Error(`Set ${wrong[0]} to ${wrong[1].description}.`);
  return environment.parse(given);
}
