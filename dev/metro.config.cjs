const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// See app/metro.config.js.
config.cacheVersion += process.env.API_URL ?? '';

module.exports = config;
