import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const apiUrl = process.env.API_URL;

/** Fails `expo prebuild`: a phone app has no default origin, and release builds block plain HTTP. */
function requireApiUrl<Project>(project: Project): Project {
  if (apiUrl?.startsWith('https://')) return project;
  throw new Error(`API_URL must be the server's https:// URL, but is ${apiUrl ?? 'not set'}.`);
}

/** Adds the one setting to app.json. Without it, the web build calls its own origin. */
export default ({ config }: ConfigContext) => {
  const configured = { ...config, extra: { apiUrl } } as ExpoConfig;
  return withAndroidManifest(withInfoPlist(configured, requireApiUrl), requireApiUrl);
};
