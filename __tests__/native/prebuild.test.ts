import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

// Prebuild writes into its project and edits package.json, so it gets a copy.
const project = mkdtempSync(path.join(tmpdir(), 'truffle-prebuild-'));
const read = (file) => readFileSync(path.join(project, file), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = ['node_modules/expo/bin/cli', 'prebuild', '--no-install'];
  await promisify(execFile)(process.execPath, command, { cwd: project, env });
});
afterAll(() => rmSync(project, { recursive: true }));

const infoPlist = () => read('ios/TruffleNotebook/Info.plist');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

test('iOS gets a scene, without which iOS 27 kills the app at launch', () => {
  expect(infoPlist()).toMatch(/UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/);
  expect(read('ios/TruffleNotebook/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('iOS has a purpose text in each language for what the binary links, and for nothing else', () => {
  const purposes = ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];
  const translated = ['es', 'fr', 'it'].map((language) =>
    read(`ios/TruffleNotebook/Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const file of [infoPlist(), ...translated]) {
    expect(all(file, /NS(\w+)UsageDescription/g)).toEqual(purposes);
  }
});

test('iOS may send in the background, but not follow the phone there or leave https', () => {
  const [modes] = all(infoPlist(), /UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/g);
  expect(all(modes, /<string>(\w+)/g)).toEqual(['fetch', 'processing']);
  expect(infoPlist()).toContain('com.expo.modules.backgroundtask.processing');
  expect(infoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
});

test('Android asks for what the notebook uses, and blocks what libraries would add', () => {
  expect(all(manifest(), /android\.permission\.(\w+)"\/>/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  const blocked = all(manifest(), /android\.permission\.(\w+)" tools:node="remove"/g);
  expect(blocked).toEqual(
    expect.arrayContaining(['ACCESS_BACKGROUND_LOCATION', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO']),
  );
  // expo-image-picker's own manifest brings it.
  expect(blocked).not.toContain('CAMERA');
});

test('neither the notebook nor the token leaves in a backup or a transfer', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  const [name] = all(manifest(), /dataExtractionRules="@xml\/(\w+)"/g);
  const rules = read(`node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`);
  expect(all(rules, /<include domain="(\w+)"/g)).toEqual(['sharedpref', 'sharedpref']);
  expect(all(rules, /<exclude .*path="(\w+)"/g)).toEqual(['SecureStore', 'SecureStore']);
  // AsyncStorage is left out of iOS's backup unless this key says otherwise.
  expect(infoPlist()).not.toContain('RCTAsyncStorageExcludeFromBackup');
});

test('Android has room for a large farm, and both open an invite link', () => {
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  expect(manifest()).toContain('android:scheme="truffle-notebook"');
  expect(infoPlist()).toContain('<string>truffle-notebook</string>');
});
