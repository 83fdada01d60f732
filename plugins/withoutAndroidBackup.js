const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidFile } = require('./androidProject');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` alone does not stop a device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(
    withAndroidFile(config, 'app/src/main/res/xml/data_extraction_rules.xml', EXTRACTION_RULES),
    (modConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      application.$['android:fullBackupContent'] = 'false';
      return modConfig;
    },
  );
};
