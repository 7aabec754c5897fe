const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.ridgelight';
const BACKGROUND_COLOR = '#0a0a0a';

// Absolute paths let dev/app.config.js reuse this file.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Ridgelight',
  slug: 'ridgelight',
  scheme: 'ridgelight',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: resolvePath('assets/images/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/images/adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  web: { output: 'single', favicon: resolvePath('assets/images/favicon.png') },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: resolvePath('assets/images/splash.png'), imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ridgelight shows where you stand, and where the sun and moon will be from there.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
};
