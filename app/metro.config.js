const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web bundle inlines API_URL into a cached module, so each value needs its own cache.
config.cacheVersion += process.env.API_URL ?? '';

module.exports = config;
