module.exports = {
  presets: ['babel-preset-expo'],
  // Without the plugin, a release bundles all of Paper and evaluates it on every start.
  // An import of MD3LightTheme or MD3DarkTheme, which the plugin cannot map, does the same.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
