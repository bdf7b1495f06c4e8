import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('the Android database cap is 128 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '128',
  });
});

test('Android backup and device transfer are off', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('Android requests only the billing, network and vibration permissions', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissions.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('iOS requests no permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('tablets and all orientations are supported', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('the appearance follows the system', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('both stores have the same identifier, and the version equals that of package.json', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.wickcall',
    'app.wickcall',
  ]);
  expect(config.version).toBe(require('../package.json').version);
});
