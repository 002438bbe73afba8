const {AndroidConfig, withAndroidManifest, withDangerousMod} = require('expo/config-plugins');
const {cp} = require('node:fs/promises');
const path = require('node:path');

/** Puts the journal into Android's backup, which expo-secure-store's own rules would prevent. */
module.exports = function withAndroidBackupRules(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await cp(path.join(__dirname, 'androidBackupRules'), xmlDirectory, {recursive: true});
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithRules, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
};
