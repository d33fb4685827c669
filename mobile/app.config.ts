import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'com.lotlap.app';
const TEAL = '#23837B';
const CAMERA_USE = 'Lotlap uses the camera to photograph vehicles for their tours.';
const PHOTOS_USE = 'Lotlap lets you choose photos for spins, backgrounds and close-ups.';

const config: ExpoConfig = {
  name: 'Lotlap',
  slug: 'lotlap',
  scheme: 'lotlap',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  // The app holds itself upright, and turns only for Spin capture.
  orientation: 'default',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: TEAL },
    // Without it, Android 12 and later give five sensor readings a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
  },
  web: { output: 'single', favicon: './assets/images/mark.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    'react-native-video',
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 112, backgroundColor: '#FFFFFF' },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-camera',
      // The barcode scanner would link Google's ML Kit. On Android, turning it off needs `buildFromSource` in package.json.
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-sensors', { motionPermission: 'Lotlap uses motion to take each photo at the right angle.' }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_USE, photosPermission: PHOTOS_USE, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_USE,
        savePhotosPermission: 'Lotlap saves the videos and GIFs that you export.',
        granularPermissions: [],
      },
    ],
  ],
};

// Android's 6 MB for AsyncStorage would not hold a week's unsent work.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '64' }] };
});
