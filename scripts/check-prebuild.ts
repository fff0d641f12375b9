/** Generates both native projects in a temporary directory, and asserts the settings that the app depends on. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { APP_ICON_NAMES } from '@/platform/app-icons/app-icons';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/app', 'modules', 'plugins'];
const LOCALES = ['en', 'fr', 'es', 'de'];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const EXPECTED_IOS_PRIVACY_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];
const ANDROID_PERMISSIONS_BY_PURPOSE = {
  connections: ['INTERNET', 'ACCESS_NETWORK_STATE'],
  wifiName: ['ACCESS_WIFI_STATE', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  scanner: ['CAMERA'],
  backgroundPlayback: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'],
  alerts: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
  // Without DETECT_SCREEN_CAPTURE, expo-screen-capture throws at launch from Android 14.
  appLock: ['USE_BIOMETRIC', 'USE_FINGERPRINT', 'DETECT_SCREEN_CAPTURE'],
  haptics: ['VIBRATE'],
  purchases: ['com.android.vending.BILLING'],
};

const androidProjectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({ modules: z.array(z.object({ projects: z.array(androidProjectSchema) })) });
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: androidProjectSchema }) })),
});

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

function runCommand(name: string, commandArguments: string[]): string {
  const options = { cwd: outputDirectory, env: { ...process.env, EXPO_OFFLINE: '1' } };
  return execFileSync(path.resolve('node_modules/.bin', name), commandArguments, options).toString();
}

function runAutolinking(command: 'resolve' | 'react-native-config', platform: 'apple' | 'android'): string {
  return runCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']);
}

function readOutputFile(filePath: string): string {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

function readPlist(fileName: string): Record<string, unknown> {
  return z.looseObject({}).parse(plist.parse(readOutputFile(`ios/MediaControl/${fileName}`)));
}

function generateProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install']);
}

function checkIosProject(): void {
  const info = readPlist('Info.plist');
  assert.equal(info.CFBundleDisplayName, 'Media Control');
  assert.partialDeepStrictEqual(info.CFBundleURLTypes, [{ CFBundleURLSchemes: ['mediacontrol'] }]);
  assert.equal(info.UIRequiresFullScreen, false);
  // iOS ignores NSAllowsArbitraryLoads when NSAllowsLocalNetworking is present, which blocks Tailscale addresses.
  assert.equal(JSON.stringify(info.NSAppTransportSecurity), '{"NSAllowsArbitraryLoads":true}');
  assert.deepEqual(info.UIBackgroundModes, ['audio', 'processing']);
  assert.deepEqual(Object.keys(readPlist('MediaControl.entitlements')), ['com.apple.developer.networking.wifi-info']);

  const privacyManifest = readOutputFile('ios/MediaControl/PrivacyInfo.xcprivacy');
  assert.deepEqual(privacyManifest.match(/(?<=NSPrivacyAccessedAPICategory)\w+/g), EXPECTED_IOS_PRIVACY_CATEGORIES);

  const usageKeys = Object.keys(info).filter((key) => key.includes('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const locale of LOCALES) {
    const translations = readOutputFile(`ios/MediaControl/Supporting/${locale}.lproj/InfoPlist.strings`);
    assert.deepEqual(translations.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  }
}

async function checkAndroidProject(): Promise<void> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(outputDirectory);
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  assert.match(readOutputFile('android/app/src/main/res/values/strings.xml'), /"app_name">Media Control</);
  assert.partialDeepStrictEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['mediacontrol']);
  assert.partialDeepStrictEqual(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
    'android:allowBackup': 'false',
    // allowBackup does not cover a transfer to a new device. These rules leave out the secure store and the database.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    'android:networkSecurityConfig': '@xml/network_security_config',
  });

  const networkSecurityXml = readOutputFile('android/app/src/main/res/xml/network_security_config.xml');
  assert.match(networkSecurityXml, /<base-config cleartextTrafficPermitted="true">/);
  assert.match(networkSecurityXml, /<certificates src="user" \/>/);

  assert.partialDeepStrictEqual(manifest.manifest['uses-feature'], [
    { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
  ]);
}

function listAndroidLibraryDirectories(): string[] {
  const { modules } = expoModulesSchema.parse(JSON.parse(runAutolinking('resolve', 'android')));
  const { dependencies } = reactNativeConfigSchema.parse(JSON.parse(runAutolinking('react-native-config', 'android')));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Merges the manifests of the app and its libraries as Gradle does. Those of Maven dependencies are not available. */
async function checkAndroidPermissions(): Promise<void> {
  const manifests = await Promise.all(
    [path.join(outputDirectory, 'android/app'), ...listAndroidLibraryDirectories()]
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
  const [removals, declarations] = partition(
    manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []),
    (element) => element.$['tools:node'] === 'remove',
  );
  const permissions = difference(
    declarations.map((element) => element.$['android:name']),
    removals.map((element) => element.$['android:name']),
  ).map((name) => name.replace('android.permission.', ''));

  assert.deepEqual(uniq(permissions).sort(), Object.values(ANDROID_PERMISSIONS_BY_PURPOSE).flat().sort());
}

function checkPlaybackSettings(): void {
  const info = readPlist('Info.plist');
  assert.partialDeepStrictEqual(info.NSBonjourServices, ['_googlecast._tcp']);
  assert.match(readOutputFile('ios/MediaControl/AppDelegate.swift'), /GCKCastContext\.setSharedInstanceWith/);
  assert.match(readOutputFile('ios/Podfile.properties.json'), /google-cast-sdk/);
  assert.match(readOutputFile('android/app/src/main/AndroidManifest.xml'), /supportsPictureInPicture="true"/);
  // The Cast library's options always name this activity.
  assert.match(readOutputFile('android/app/src/main/AndroidManifest.xml'), /RNGCExpandedControllerActivity/);
  assert.match(readOutputFile('android/app/build.gradle'), /'castFrameworkVersion', '\d/);
}

function checkAlertSettings(): void {
  const info = readPlist('Info.plist');
  assert.partialDeepStrictEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.match(readOutputFile('ios/MediaControl/AppDelegate.swift'), /#if !DEBUG\s+scheduleHeadlessLaunch\(\)/);
  assert.match(readOutputFile('android/app/src/main/AndroidManifest.xml'), /default_notification_icon/);
}

function checkAlternateIcons(): void {
  const manifestXml = readOutputFile('android/app/src/main/AndroidManifest.xml');
  const aliases = manifestXml.match(/<activity-alias.*?<\/activity-alias>/gs) ?? [];
  for (const name of APP_ICON_NAMES.slice(1)) {
    assert.match(readOutputFile(`ios/MediaControl/Images.xcassets/${name}.appiconset/Contents.json`), /1024x1024/);
    // Choosing an icon disables MainActivity, so deep links depend on the alias's own intent filter.
    assert.match(aliases.find((alias) => alias.includes(`.MainActivity${name}"`)) ?? '', /scheme="mediacontrol"/);
  }
}

function checkLocalModules(): void {
  assert.match(runAutolinking('resolve', 'apple'), /PinnedTlsModule/);
  const androidModules = runAutolinking('resolve', 'android');
  assert.match(androidModules, /PinnedTlsModule/);
  assert.match(androidModules, /AndroidSetupPackage/);
}

async function checkPrebuild(): Promise<void> {
  try {
    generateProjects();
    checkIosProject();
    await checkAndroidProject();
    await checkAndroidPermissions();
    checkPlaybackSettings();
    checkAlertSettings();
    checkAlternateIcons();
    checkLocalModules();
    console.log('The iOS and Android projects have the expected settings.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkPrebuild();
