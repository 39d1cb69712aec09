// Checks the native configuration that Expo's config plugins generate from app.config.ts.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from '@jest/globals';
import appPackage from '@snackbox/app/package.json';
import permissionStrings from '@snackbox/app/permission-strings.json';
import { LANGUAGES } from '@snackbox/core/records/language';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let infoPlist: InfoPlist;
let manifest: AndroidManifest['manifest'];

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

/** Gradle merges each module's manifest into the app's, which introspection does not show. */
function listModulePermissions(packageName: string): string[] {
  const packageDirectory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  const manifestFile = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestFile)) return [];
  const xml = readFileSync(manifestFile, 'utf8');
  return xml.match(/(?<=<uses-permission[^>]+android:name=")[^"]+/g) ?? [];
}

function listAndroidPermissions(): string[] {
  const permissions = new Set(Object.keys(appPackage.dependencies).flatMap(listModulePermissions));
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

test('Android declares only the permissions that the app uses', () => {
  expect(listAndroidPermissions()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
});

test('iOS declares only the permissions that the app uses', () => {
  const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(permissions.sort()).toEqual(IOS_PERMISSIONS);
});

test("no plugin replaces the app's permission strings with its own", () => {
  expect(infoPlist).toMatchObject(permissionStrings.en.ios);
});

test.each([...LANGUAGES])('every iOS permission has a string in "%s"', (language) => {
  expect(Object.keys(permissionStrings[language].ios).sort()).toEqual(IOS_PERMISSIONS);
});

test('iOS allows the background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
});
