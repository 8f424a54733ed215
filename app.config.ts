import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.abacuspractice.soroban';

// A development build loads its code over the network. A release asks for none.
const BLOCKED_PERMISSIONS = [
  ...(process.env.ABACUS_DEVELOPMENT === '1' ? [] : ['INTERNET']),
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Both stores reject a subscription that does not link to these pages. */
function pageAddress(variable: string): string {
  const address = process.env[variable]?.trim() ?? '';
  if (URL.canParse(address) && new URL(address).protocol === 'https:') return address;
  throw new Error(`A store build needs ${variable} set to an https address. See docs/shipping.md.`);
}

const storeExtra = () => ({
  storeLinks: {
    privacyUrl: pageAddress('ABACUS_PRIVACY_URL'),
    termsUrl: pageAddress('ABACUS_TERMS_URL'),
  },
});

const accessed = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: 'Abacus Practice',
  slug: 'abacus-practice',
  scheme: 'abacus-practice',
  version,
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', 'CA92.1'),
        accessed('FileTimestamp', 'C617.1'),
        accessed('SystemBootTime', '35F9.1'),
        accessed('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#27457B',
    },
  },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: process.env.ABACUS_STORE === '1' ? storeExtra() : {},
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#FAF3E3',
        dark: { backgroundColor: '#11182B' },
      },
    ],
    // Built with the iOS 27 SDK, an app without the scene life cycle dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-iap',
    './plugins/keep-records-on-device',
  ],
};

export default config;
