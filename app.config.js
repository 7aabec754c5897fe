const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.ridgelight';
const BACKGROUND_COLOR = '#0a0a0a';
const ACCENT_COLOR = '#4ade80';

// expo-location and expo-sensors both write this text, and a false in either would delete it.
const MOTION_PERMISSION =
  'Ridgelight senses which way your phone points, to line up the sky with your camera.';

const KML_DOCUMENT_TYPES = [
  {
    extension: 'kml',
    identifier: 'com.google.earth.kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    conformsTo: 'public.xml',
  },
  {
    extension: 'kmz',
    identifier: 'com.google.earth.kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    conformsTo: 'public.data',
  },
];

// With an https server, its plan links open in the app. See "Plan links" in docs/server.md.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const PLAN_LINK_HOSTS = serverUrl.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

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
    ...(PLAN_LINK_HOSTS.length > 0 && {
      associatedDomains: PLAN_LINK_HOSTS.map((host) => `applinks:${host}`),
    }),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS then hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: KML_DOCUMENT_TYPES.map(({ extension, identifier }) => ({
        CFBundleTypeName: extension.toUpperCase(),
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [identifier],
      })),
      UTImportedTypeDeclarations: KML_DOCUMENT_TYPES.map(
        ({ extension, identifier, mimeType, conformsTo }) => ({
          UTTypeIdentifier: identifier,
          UTTypeDescription: extension.toUpperCase(),
          UTTypeConformsTo: [conformsTo],
          UTTypeTagSpecification: {
            'public.filename-extension': [extension],
            'public.mime-type': [mimeType],
          },
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's template and modules request these, and the app uses none of them.
    blockedPermissions: [
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    intentFilters: [
      ...PLAN_LINK_HOSTS.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, path: '/plan' }],
      })),
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: KML_DOCUMENT_TYPES.map(({ mimeType }) => ({ scheme: 'content', mimeType })),
      },
      // Some apps give KML a generic type, so the file name is matched too.
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: KML_DOCUMENT_TYPES.map(({ extension }) => ({
          scheme: 'content',
          host: '*',
          mimeType: '*/*',
          pathPattern: `.*\\\\.${extension}`,
        })),
      },
    ],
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
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ridgelight shows where you stand, and where the sun and moon will be from there.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Ridgelight draws the sun, moon and Milky Way over the view through your camera. Nothing is recorded.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
    ['expo-screen-orientation', { initialOrientation: 'DEFAULT' }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    resolvePath('plugins/without-push-entitlement.js'),
    ['expo-notifications', { icon: resolvePath('assets/images/notification-icon.png'), color: ACCENT_COLOR }],
  ],
};
