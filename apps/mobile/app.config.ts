import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rambla',
  slug: 'rambla',
  scheme: 'rambla',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'uy.rambla.app' },
  android: {
    package: 'uy.rambla.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0B5C8A',
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#0A3A57' },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
