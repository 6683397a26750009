import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listRemovedPermissions() {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('the app is built for iOS and Android only', () => {
  expect(config.platforms).toEqual(['ios', 'android']);
});

test('Android excludes the app from cloud backup and device transfer', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test("Android's database may grow to 512 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('Android blocks exactly the storage, media and overlay permissions', () => {
  expect(listRemovedPermissions()).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS keeps AsyncStorage out of backups, which is its default', () => {
  expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
});

test("iOS does not expose the app's files to the Files app", () => {
  expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
});

test('iOS explains its use of Face ID', () => {
  expect(ios.infoPlist.NSFaceIDUsageDescription).toContain('unlock your patient records');
});
