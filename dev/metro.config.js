const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { applySharedOptions } = require('../metro.shared.config');
const appConfig = require('./app.config');

const config = applySharedOptions(getDefaultConfig(__dirname));
config.watchFolders = [path.dirname(__dirname)];
// The browser bundle inlines the app config, so a cached module would keep an earlier port.
config.cacheVersion = appConfig.extra.apiPort;
config.resolver.assetExts.push('wasm');

module.exports = config;
