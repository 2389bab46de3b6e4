import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { postTypes } from '@/features/post/postTypes';

import englishLocale from '../apps/mobile/locales/en.json';
import spanishLocale from '../apps/mobile/locales/es.json';
import { dataDirectory, repositoryDirectory } from '../dev/server/paths';

const appDirectory = path.join(repositoryDirectory, 'apps/mobile');
const outputPath = path.join(dataDirectory, 'refused-release');

function runExpo(expoArguments: string[], settings: Record<string, string>) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: appDirectory,
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
  });
}

/** Returns the native files as `expo prebuild` would write them. */
function introspectConfig(settings: Record<string, string>) {
  const { status, stdout, stderr } = runExpo(
    ['config', '--type', 'introspect', '--json'],
    settings,
  );
  if (status !== 0) throw new Error(`expo config exited with code ${status}: ${stderr}`);
  const config: ExpoConfig = JSON.parse(stdout);
  const { ios, android } = config._internal?.modResults ?? {};
  const { manifest }: AndroidManifest = android.manifest;
  return {
    config,
    infoPlist: ios.infoPlist as InfoPlist,
    entitlements: ios.entitlements,
    permissions: manifest['uses-permission'],
    application: manifest.application?.[0],
  };
}

describe('a release build', () => {
  let release: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    release = introspectConfig({
      EXPO_PUBLIC_API_URL: 'https://rambla.example/',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
      SENTRY_ORG: 'organization',
      SENTRY_PROJECT: 'project',
    });
  });

  test('asks for only the Android permissions that the app uses', () => {
    const names = release.permissions
      ?.filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
    expect(names?.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('describes only the iOS permissions that the app uses', () => {
    // expo-dev-client adds the local network entry, and its build phase removes it from a release.
    const descriptions = Object.entries(release.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    expect(Object.fromEntries(descriptions)).toEqual(englishLocale.ios);
  });

  test('has each iOS permission text in Spanish too', () => {
    expect(release.config.locales?.es).toBe('./locales/es.json');
    expect(Object.keys(spanishLocale.ios)).toEqual(Object.keys(englishLocale.ios));
  });

  test('opens only the post links of its server on Android', () => {
    const linkFilter = release.application?.activity?.[0]?.['intent-filter']?.find(
      (filter) => filter.$?.['android:autoVerify'] === 'true',
    );
    const links = linkFilter?.data?.map(
      ({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`,
    );
    const expectedLinks = Object.values(postTypes).map(
      (type) => `https://rambla.example${type.path}/`,
    );
    expect(new Set(links)).toEqual(new Set(expectedLinks));
  });

  test('is associated with its server on iOS', () => {
    expect(release.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:rambla.example'],
    });
  });

  test('registers its own URL scheme and that of Google sign-in', () => {
    const schemes = release.infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toEqual(expect.arrayContaining(['rambla', 'com.googleusercontent.apps.123']));
  });

  test('carries both map keys', () => {
    expect(release.infoPlist.GMSApiKey).toBe('ios-key');
    expect(release.application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('keeps its cache out of backups', () => {
    expect(release.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(release.application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('declares no tracking and the required-reason APIs in its privacy manifest', () => {
    const manifest = release.config.ios?.privacyManifests;
    expect(manifest?.NSPrivacyTracking).toBe(false);
    expect(
      manifest?.NSPrivacyAccessedAPITypes?.map((type) => type.NSPrivacyAccessedAPIType),
    ).toEqual(
      ['UserDefaults', 'FileTimestamp', 'DiskSpace', 'SystemBootTime'].map(
        (name) => `NSPrivacyAccessedAPICategory${name}`,
      ),
    );
  });

  test('has its icon files', () => {
    const { icon, android } = release.config;
    for (const iconPath of [
      icon,
      android?.adaptiveIcon?.foregroundImage,
      android?.adaptiveIcon?.monochromeImage,
    ]) {
      expect(existsSync(path.join(appDirectory, String(iconPath)))).toBe(true);
    }
  });

  test.each(['', 'http://rambla.example', 'https://rambla.example/v1'])(
    'is refused by the bundling step of Xcode and Gradle for the API address "%s"',
    (apiUrl) => {
      const { status, stderr } = runExpo(
        ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', outputPath],
        { EXPO_PUBLIC_API_URL: apiUrl },
      );
      expect(stderr).toContain('a release build needs an HTTPS origin');
      expect(status).toBe(1);
    },
  );

  test('is refused by expo export without an API address', () => {
    const { status, stderr } = runExpo(['export', '--output-dir', outputPath], {});
    expect(stderr).toContain('a release build needs an HTTPS origin');
    expect(status).toBe(1);
  });
});

test('a development build needs no setting and claims no domain', () => {
  expect(introspectConfig({}).entitlements).toEqual({});
});
