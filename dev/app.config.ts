import type { ExpoConfig } from 'expo/config';
import app from '../app/app.json';

/** The app's own configuration, with its files found from this folder. */
const config: ExpoConfig = JSON.parse(JSON.stringify(app.expo).replaceAll('"./', '"../app/'));

export default { ...config, extra: { apiUrl: process.env.API_URL } } satisfies ExpoConfig;
