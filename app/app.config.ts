import type { ConfigContext } from 'expo/config';

/** Adds the one setting to app.json. Without it, the web build calls its own origin. */
export default ({ config }: ConfigContext) => ({
  ...config,
  extra: { apiUrl: process.env.API_URL },
});
