const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const DATABASE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 512;

function buildExtractionRules() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    '  <cloud-backup>',
    ...exclusions,
    '  </cloud-backup>',
    '  <device-transfer>',
    ...exclusions,
    '  </device-transfer>',
    '</data-extraction-rules>',
    '',
  ].join('\n');
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), buildExtractionRules());
      return modConfig;
    },
  ]);
}

/** From Android 12, device-to-device transfer ignores `allowBackup` and reads these rules. */
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

/** AsyncStorage caps its database at 6 MiB by default. */
function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.key !== DATABASE_SIZE_PROPERTY),
      { type: 'property', key: DATABASE_SIZE_PROPERTY, value: String(DATABASE_SIZE_MB) },
    ];
    return modConfig;
  });
}

module.exports = function withPrivateAndroidStorage(config) {
  return withPlugins(config, [
    withExtractionRulesFile,
    withExtractionRulesAttribute,
    withDatabaseSize,
  ]);
};
