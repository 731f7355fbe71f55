/** Settings for a server that holds nothing real. Its secrets are no secrets. */
export const DEV_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://127.0.0.1',
  TOKEN_SECRET: 'kursiva-development-only-token-secret',
  DOCUMENT_KEYS: '0123456789abcdef'.repeat(4),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@kursiva.example',
  CONTACT_EMAIL: 'destek@kursiva.example',
  LOG_LEVEL: 'warn',
};
