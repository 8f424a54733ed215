// Generates the native projects in a scratch folder and reads what a release would declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';

import { expo } from './expo';
import { scratchFolder } from './scratch';
import { STORE_ENV } from './store-env';

const project = scratchFolder();
for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins'])
  cpSync(path, `${project}/${path}`, { recursive: true });
symlinkSync(resolve('node_modules'), `${project}/node_modules`, 'junction');
expo(['prebuild', '--no-install'], { ...STORE_ENV, CI: '1' }, project);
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
assert.match(info, /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
const delegate = read('ios/AbacusPractice/AppDelegate.swift');
assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(delegate, /UIWindow\(frame:|startReactNative/);
assert.match(
  delegate,
  /didFinishLaunchingWithOptions[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*}\s*return super/,
);
assert.match(
  read('ios/AbacusPractice/PrivacyInfo.xcprivacy'),
  /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
);
assert.match(
  read('ios/AbacusPractice.xcodeproj/project.pbxproj'),
  /TARGETED_DEVICE_FAMILY = "1,2"/,
);

/** The answer of one of Expo's tools about the generated project. */
function ask(tool: 'cli' | 'autolinking', args: string[], env: object = {}) {
  const script = resolve(`node_modules/expo/bin/${tool}`);
  return JSON.parse(
    execFileSync(process.execPath, [script, ...args, '--json'], {
      cwd: project,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...STORE_ENV, ...env },
    }),
  );
}

assert.deepEqual(ask('cli', ['config', '--type', 'public']).extra.storeLinks, {
  privacyUrl: STORE_ENV.ABACUS_PRIVACY_URL,
  termsUrl: STORE_ENV.ABACUS_TERMS_URL,
});
assert.throws(() => ask('cli', ['config'], { ABACUS_PRIVACY_URL: '' }), /needs ABACUS_PRIVACY_URL/);
assert.throws(() => ask('cli', ['config'], { ABACUS_TERMS_URL: 'soon' }), /needs ABACUS_TERMS_URL/);

// The app's libraries are development dependencies, so that the installed command does without
// them. Prebuild lists the three that it needs again, and must ask for the versions in use.
const { dependencies, devDependencies } = JSON.parse(read('package.json'));
for (const name of ['expo', 'react', 'react-native']) {
  const { version } = JSON.parse(read(`node_modules/${name}/package.json`));
  assert.equal(dependencies[name].replace('~', ''), version);
}

for (const [platform, folder] of Object.entries({ ios: /^(ios|apple)$/, android: /^android$/ })) {
  const { modules } = ask('autolinking', ['resolve', '--platform', platform]);
  const others = ask('autolinking', ['react-native-config', '--platform', platform]).dependencies;
  const linked = [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(others),
  ];
  const native = Object.keys(devDependencies).filter(
    (name) =>
      name !== 'jest-expo' &&
      readdirSync(`node_modules/${name}`).some((entry) => folder.test(entry)),
  );
  assert(native.includes('expo-iap'));
  for (const name of native) assert(linked.includes(name), `${name} is not linked on ${platform}`);
}
console.log(
  'The release links its native libraries and its pages, and keeps records on the device.',
);
