module.exports = {
  presets: ['babel-preset-expo'],
  // Without the plugin, a release bundles all of Paper and evaluates it on every start.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
