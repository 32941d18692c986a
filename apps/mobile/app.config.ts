import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.siteinspectionphoto';
/** This path also resolves from dev/phone, which reuses this config. */
const ASSET_DIRECTORY = '../../apps/mobile/assets';
const BRAND_COLOR = '#1557E0';
const CAMERA_REASON = 'Site Inspection Photo uses the camera to photograph site conditions.';
const LOCATION_REASON =
  'Site Inspection Photo records where each photo is taken and shows your position on the site map.';
const LIBRARY_REASON = 'Site Inspection Photo imports the photos that you choose into a project.';

if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_MAPS_ANDROID_KEY) {
  throw new Error('GOOGLE_MAPS_ANDROID_KEY is not set: an Android map view crashes without it');
}

const config: ExpoConfig = {
  name: 'Site Inspection Photo',
  slug: 'site-inspection-photo',
  scheme: 'siteinspection',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: `${ASSET_DIRECTORY}/icon.png`, dark: `${ASSET_DIRECTORY}/dark-icon.png` },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Site Inspection Photo saves a photo to your library when you choose Save Image.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android removes the position from an imported photo.
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { root: './src/routes', sitemap: false }],
    // A build made with the current Xcode crashes at launch without scene support.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { photosPermission: LIBRARY_REASON, cameraPermission: CAMERA_REASON, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    // The text is English, and the gestures assume a layout that Android has not mirrored.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: '#F4F5F7',
        dark: { backgroundColor: '#0C1118' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    'expo-background-task',
    'expo-iap',
    // Uploads source maps and debug symbols. Without the token, that build step would fail.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
