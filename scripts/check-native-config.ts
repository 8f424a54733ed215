// Generates the native projects in a scratch folder and reads what a release would declare.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';

import { expo } from './expo';
import { scratchFolder } from './scratch';

const project = scratchFolder();
for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins'])
  cpSync(path, `${project}/${path}`, { recursive: true });
symlinkSync(resolve('node_modules'), `${project}/node_modules`, 'junction');
expo(['prebuild', '--no-install'], { CI: '1' }, project);
const read = (path: string): string => readFileSync(`${project}/${path}`, 'utf8');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const permissions = [
  ...manifest.matchAll(/<uses-permission [^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g),
];
const named = (isRemoved: boolean): (string | undefined)[] =>
  permissions
    .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();
assert.deepEqual(named(false), ['BILLING', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
assert.deepEqual(named(true), [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
assert.match(manifest, /android:screenOrientation="unspecified"/);
const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
for (const way of ['cloud-backup', 'device-transfer'])
  assert.match(rules, new RegExp(`<${way}>.*<exclude domain="file" path="."`));

const info = read('ios/AbacusPractice/Info.plist');
assert.doesNotMatch(info, /NSMicrophoneUsageDescription|UIBackgroundModes/);
for (const side of ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight']) {
  assert.match(info, new RegExp(`<string>UIInterfaceOrientation${side}</string>`));
}
assert.match(
  read('ios/AbacusPractice/AppDelegate.swift'),
  /"SQLite"[^}]*isExcludedFromBackup = true/,
);
assert.match(
  read('ios/AbacusPractice/PrivacyInfo.xcprivacy'),
  /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
);
assert.match(
  read('ios/AbacusPractice.xcodeproj/project.pbxproj'),
  /TARGETED_DEVICE_FAMILY = "1,2"/,
);
console.log('The release configuration keeps records on the device.');
