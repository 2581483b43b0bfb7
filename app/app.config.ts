import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

// Of several plugins that set one permission's reason, the first wins, so all get the same words.
const cameraPermission = 'Film a 20-second memory of your day, or add a photo to one.';
const microphonePermission = 'Record your voice for spoken and filmed memories.';
const photosPermission =
  'Show the photos and videos that you attach to memories, on the day they were taken.';
const speechRecognitionPermission = 'Turn what you say into text, on this phone only.';

const config: ExpoConfig = {
  name: 'Pixel Journal Diary',
  slug: 'pixel-journal-diary',
  scheme: 'pixeljournal',
  version: '2.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.pixeljournal.diary',
    infoPlist: {
      // Plain HTTP reaches only a server on the same network.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Reach your journal’s server for sign-in and backup, if it is on this network.',
    },
  },
  android: {
    package: 'app.pixeljournal.diary',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0076ab' },
    // Expo's template and the libraries add these for features that the app does not use.
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the picker takes no photo without it.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#f9fcff',
        dark: { backgroundColor: '#10161f' },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false },
    ],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        granularPermissions: ['photo', 'video'],
        // With limited access, iOS would ask to choose photos again after every launch.
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    // The app is in English, and its pagers count from the left.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withTransferRules',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0076ab' }],
  ],
};

// Every notification is local, yet their library adds the entitlement for push.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
