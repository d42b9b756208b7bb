const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// The version and settings are inlined into cached modules, so each set needs its own entries.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify([version, settings.sort()]);

module.exports = config;
