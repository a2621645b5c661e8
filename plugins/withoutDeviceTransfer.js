const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// Excluding `root` does not exclude the other domains.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

function writeRulesFile(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

function assignRulesAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` lets a phone-to-phone transfer copy tokens and the queue. */
module.exports = function withoutDeviceTransfer(config) {
  return withDangerousMod(withAndroidManifest(config, assignRulesAttribute), [
    'android',
    writeRulesFile,
  ]);
};
