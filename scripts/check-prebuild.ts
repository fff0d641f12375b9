/** Generates both native projects in a temporary directory, and asserts the settings that the app depends on. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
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
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

function runCommand(name: string, commandArguments: string[]): string {
  const options = { cwd: outputDirectory, env: { ...process.env, EXPO_OFFLINE: '1' } };
  return execFileSync(path.resolve('node_modules/.bin', name), commandArguments, options).toString();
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
  assert.equal(readPlist('MediaControl.entitlements')['com.apple.developer.networking.wifi-info'], true);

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
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    'android:networkSecurityConfig': '@xml/network_security_config',
  });

  const networkSecurityXml = readOutputFile('android/app/src/main/res/xml/network_security_config.xml');
  assert.match(networkSecurityXml, /<base-config cleartextTrafficPermitted="true">/);
  assert.match(networkSecurityXml, /<certificates src="user" \/>/);

  const permissions = manifest.manifest['uses-permission']
    ?.filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.partialDeepStrictEqual(manifest.manifest['uses-feature'], [
    { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
  ]);
}

function checkPlaybackSettings(): void {
  const info = readPlist('Info.plist');
  assert.partialDeepStrictEqual(info.UIBackgroundModes, ['audio']);
  assert.partialDeepStrictEqual(info.NSBonjourServices, ['_googlecast._tcp']);
  assert.match(readOutputFile('ios/MediaControl/AppDelegate.swift'), /GCKCastContext\.setSharedInstanceWith/);
  assert.match(readOutputFile('ios/Podfile.properties.json'), /google-cast-sdk/);
  assert.match(readOutputFile('android/app/src/main/AndroidManifest.xml'), /supportsPictureInPicture="true"/);
  assert.match(readOutputFile('android/app/build.gradle'), /'castFrameworkVersion', '\d/);
}

function checkAlertSettings(): void {
  const info = readPlist('Info.plist');
  assert.partialDeepStrictEqual(info.UIBackgroundModes, ['processing']);
  assert.partialDeepStrictEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.equal(readPlist('MediaControl.entitlements')['aps-environment'], undefined);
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

function checkAutolinking(platform: 'apple' | 'android'): void {
  const modules = runCommand('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  assert.ok(modules.includes('PinnedTlsModule'), `Autolinking did not resolve PinnedTlsModule for ${platform}`);
}

async function checkPrebuild(): Promise<void> {
  try {
    generateProjects();
    checkIosProject();
    await checkAndroidProject();
    checkPlaybackSettings();
    checkAlertSettings();
    checkAlternateIcons();
    checkAutolinking('apple');
    checkAutolinking('android');
    console.log('The iOS and Android projects have the expected settings.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkPrebuild();
