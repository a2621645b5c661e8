const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');
const { version } = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// The web bundle inlines the app config into a module whose cached transform would outlive a release.
config.cacheVersion = version;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
