const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

function withManifestAttribute(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
}

async function copyRulesResource(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await copyFile(
    require.resolve(`./${RESOURCE_NAME}.xml`),
    path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
  );
  return config;
}

/** Excludes app data from device-to-device transfer, which ignores allowBackup on Android 12+. */
module.exports = function withoutDeviceTransfer(config) {
  return withDangerousMod(withManifestAttribute(config), ['android', copyRulesResource]);
};
