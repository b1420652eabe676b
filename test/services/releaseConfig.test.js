import { execFileSync } from 'node:child_process';

function resolveConfig(environment) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
}

describe('a release build', () => {
  let config;
  beforeAll(() => {
    config = resolveConfig({ LEEWAY_DEBUG_BUILD: '' });
  });

  test('has no Android cloud backup', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('requests only the vibration permission on Android', () => {
    expect(listPermissions(config.manifest, { isRemoved: false })).toEqual(['VIBRATE']);
  });

  test('removes the permissions that libraries would merge in', () => {
    expect(listPermissions(config.manifest, { isRemoved: true }).sort()).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('asks for no permission on iOS', () => {
    expect(Object.keys(config.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });
});

test('a debug build adds only the network permission', () => {
  const { manifest } = resolveConfig({ LEEWAY_DEBUG_BUILD: '1' });

  expect(listPermissions(manifest, { isRemoved: false }).sort()).toEqual(['INTERNET', 'VIBRATE']);
});
