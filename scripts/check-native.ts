// Generates both native projects in a temporary directory, which needs no SDK, and checks their configuration.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const SERVER_HOST = 'ridgelight.example.com';

/** What the app's own manifest may request. Libraries add network state, notifications and boot completion. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

/** expo-dev-launcher removes the local network text from release builds. */
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const listMatches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1]!);

const listProblems = (projectDirectory: string): string[] => {
  const readText = (relativePath: string): string =>
    readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const infoPlist = readText('ios/Ridgelight/Info.plist');
  const entitlements = readText('ios/Ridgelight/Ridgelight.entitlements');
  const androidPermissions = listMatches(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );

  const checks: Record<string, boolean> = {
    'Android application id': readText('android/app/build.gradle').includes("applicationId 'app.ridgelight'"),
    'iOS bundle identifier': readText('ios/Ridgelight.xcodeproj/project.pbxproj').includes('app.ridgelight'),
    'link scheme':
      manifest.includes('android:scheme="ridgelight"') && infoPlist.includes('<string>ridgelight</string>'),
    'plan links':
      manifest.includes(`android:host="${SERVER_HOST}"`) && entitlements.includes(`applinks:${SERVER_HOST}`),
    'KML file types': manifest.includes('google-earth.kml+xml') && infoPlist.includes('com.google.earth.kmz'),
    'icons and splash': [
      'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp',
      'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
      'android/app/src/main/res/drawable-xxhdpi/notification_icon.png',
      'ios/Ridgelight/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'ios/Ridgelight/SplashScreen.storyboard',
    ].every((relativePath) => existsSync(path.join(projectDirectory, relativePath))),
    [`Android permissions (${androidPermissions})`]:
      androidPermissions.sort().join() === ANDROID_PERMISSIONS.join(),
    'iOS permissions': listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g).every((key) =>
      IOS_USAGE_KEYS.includes(key),
    ),
    'iOS permission texts': !infoPlist.includes('Allow $(PRODUCT_NAME)'),
    'no background modes': !infoPlist.includes('UIBackgroundModes'),
    'no push entitlement': !entitlements.includes('aps-environment'),
  };
  return Object.keys(checks).filter((name) => !checks[name]);
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ridgelight-native-'));
try {
  for (const entry of ['package.json', 'app.config.js', 'assets/images', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: `https://${SERVER_HOST}` },
  });

  const problems = listProblems(projectDirectory);
  problems.forEach((name) => console.error(`Native configuration check failed: ${name}.`));
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(projectDirectory, { recursive: true });
}
