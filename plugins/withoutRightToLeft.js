const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, and Android would mirror its layout on a phone that is set to Urdu. */
module.exports = function withoutRightToLeft(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
