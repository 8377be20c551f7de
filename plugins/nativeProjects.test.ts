import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { dependencies } from '../package.json';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];
const PREBUILD_TIMEOUT_MS = 180_000;

const projectDirectory = mkdtempSync(join(tmpdir(), 'barefoot-prebuild-'));
const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, group]) => group);

// A copy of the project keeps a developer's own android/ and ios/ directories unchanged.
beforeAll(() => {
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  let manifest;
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const isBlocked = ({ $ }) => $['tools:node'] === 'remove';
  const listActions = (activity) =>
    activity['intent-filter'].flatMap(({ action }) => action.map(getName));

  async function readManifest(path) {
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
  }

  beforeAll(async () => {
    manifest = await readManifest(
      join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  it('declares exactly the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter((permission) => !isBlocked(permission));
    expect(permissions.map(getName)).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_BODY_FAT',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_WEIGHT',
      'health.WRITE_BASAL_METABOLIC_RATE',
      'health.WRITE_BODY_FAT',
      'health.WRITE_BODY_WATER_MASS',
      'health.WRITE_BONE_MASS',
      'health.WRITE_LEAN_BODY_MASS',
      'health.WRITE_WEIGHT',
    ]);
  });

  it('gains only known permissions from the manifests of its npm dependencies', async () => {
    const paths = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync);
    const libraryNames = (await Promise.all(paths.map(readManifest)))
      .filter((libraryManifest) => libraryManifest['uses-permission'])
      .flatMap((libraryManifest) => libraryManifest['uses-permission'].map(getName));
    const ownNames = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(
      getName,
    );
    expect(libraryNames.filter((name) => !ownNames.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  it('scans without location access on Android 12 and later', () => {
    const permission = manifest['uses-permission'].find(
      (entry) => getName(entry) === 'BLUETOOTH_SCAN',
    );
    expect(permission.$['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  it('declares location only up to Android 11', () => {
    expect(manifest['uses-permission-sdk-23'].map(({ $ }) => $)).toEqual([
      {
        'android:name': 'android.permission.ACCESS_COARSE_LOCATION',
        'android:maxSdkVersion': '30',
      },
      { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
    ]);
  });

  it('is excluded from cloud backup, as Privacy states', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('requires Android 8, as Health Connect does', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  describe('for Health Connect’s privacy link', () => {
    let activitySource;

    beforeAll(async () => {
      activitySource = (await AndroidConfig.Paths.getMainActivityAsync(projectDirectory)).contents;
    });

    it.each([
      ['activity', 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'],
      ['activity-alias', 'android.intent.action.VIEW_PERMISSION_USAGE'],
    ])('handles the action that its %s declares', (tagName, action) => {
      expect(manifest.application[0][tagName].flatMap(listActions)).toContain(action);
      expect(activitySource).toContain(`intent.action == "${action}"`);
    });

    it.each(['onCreate', 'onNewIntent'])('routes the intent first in %s', (methodName) => {
      expect(activitySource).toMatch(new RegExp(`fun ${methodName}.*\\s+routePrivacyIntent`));
    });

    it('opens the URL of Privacy', () => {
      expect(activitySource).toContain('Uri.parse("barefoot://privacy")');
    });
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readProjectFile('ios/Barefoot/Info.plist');

  it('has the scene manifest that the iOS 27 SDK requires', () => {
    expect(readInfoPlist()).toMatch(/UIApplicationSceneManifest.*>EXExpoAppSceneDelegate</s);
  });

  it('leaves the start of React Native to the scene delegate', () => {
    expect(readProjectFile('ios/Barefoot/AppDelegate.swift')).not.toContain('startReactNative');
  });

  it('describes exactly the permissions that the app uses', () => {
    expect(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription</g)).toEqual([
      'BluetoothAlways',
      'HealthShare',
      'HealthUpdate',
      'LocalNetwork',
    ]);
  });

  it('says that Health is read only for an import', () => {
    expect(readInfoPlist()).toMatch(/NSHealthShareUsageDescription.*\s.*only when you import/);
  });

  it('has no background mode', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
  });

  it('has only the HealthKit entitlement', () => {
    const entitlements = readProjectFile('ios/Barefoot/Barefoot.entitlements');
    expect(listMatches(entitlements, /<key>(.+)<\/key>/g)).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });
});
