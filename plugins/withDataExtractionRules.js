const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidFile } = require('./withAndroidFile');

const RESOURCE_NAME = 'data_extraction_rules';

// The "file" domain is the directory that holds the storage root. "root" does not include it.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12 on, `allowBackup: false` does not stop a device-to-device transfer. This does. */
module.exports = function withDataExtractionRules(config) {
  const rulesPath = `app/src/main/res/xml/${RESOURCE_NAME}.xml`;
  return withAndroidManifest(withAndroidFile(config, rulesPath, RULES), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
