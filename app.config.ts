import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Abacus Practice',
  slug: 'abacus-practice',
  scheme: 'abacus-practice',
  version: '0.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
