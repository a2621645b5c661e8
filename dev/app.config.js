const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Expo Go and a browser use none of the native build settings, whose paths start at the repository.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
  platforms: [...appConfig.platforms, 'web'],
};
