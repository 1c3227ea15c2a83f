const { execFileSync } = require('node:child_process');

let android;
let ios;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function listPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function getGradleProperty(name) {
  return android.gradleProperties.find(({ key }) => key === name).value;
}

describe('Android', () => {
  test('declares read-only health permissions and no unexpected permission', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'VIBRATE',
      // expo-image-picker's camera requires it on Android 8 and 9.
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_STEPS',
      'health.READ_WEIGHT',
    ]);
  });

  test('removes the unused permissions that libraries add', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('declares %s, without which Health Connect does not prompt', (action) => {
    const [application] = android.manifest.manifest.application;

    const actions = [...application.activity, ...application['activity-alias']]
      .flatMap((activity) => activity['intent-filter'])
      .map((filter) => filter.action[0].$['android:name']);

    expect(actions).toContain(action);
  });

  test('excludes the app from cloud backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('requires API level 26, the minimum of Health Connect', () => {
    expect(getGradleProperty('android.minSdkVersion')).toBe('26');
  });

  test('raises the AsyncStorage limit to 200 MB', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('200');
  });
});

describe('iOS', () => {
  test('has its own usage description for each permission, and no other', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    const ownText = expect.stringMatching(/^Midstride /);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: ownText,
      NSHealthShareUsageDescription: ownText,
      NSHealthUpdateUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
      // A build phase of expo-dev-launcher removes it from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  test('has HealthKit without clinical records or background delivery', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  test('allows plain HTTP only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
