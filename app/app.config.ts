import type { ExpoConfig } from 'expo/config';

const identifier = 'app.frontlineideas';
const brandColor = '#2819B3';

const cameraPermission =
  'Frontline Ideas uses the camera to take photos and videos for your ideas.';
const microphonePermission =
  'Frontline Ideas uses the microphone for voice notes and the sound of your videos.';
const photosPermission =
  'Frontline Ideas attaches the photos and videos that you choose to your ideas.';

// iOS offers a passkey only to an app that names the passkey's domain.
const server = process.env.EXPO_PUBLIC_SERVER_URL;
const associatedDomains = server?.startsWith('https://')
  ? [`webcredentials:${new URL(server).hostname}`]
  : undefined;

const config: ExpoConfig = {
  name: 'Frontline Ideas',
  slug: 'frontline-ideas',
  version: '1.0.0',
  scheme: 'frontline',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    associatedDomains,
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: brandColor,
    },
    // Unsent work and the read cache belong to one device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: brandColor,
  },
  // The system shows these itself, so they cannot come from a catalog.
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Frontline Ideas usa la cámara para tomar fotos y videos para tus ideas.',
        NSMicrophoneUsageDescription:
          'Frontline Ideas usa el micrófono para las notas de voz y el sonido de tus videos.',
        NSPhotoLibraryUsageDescription:
          'Frontline Ideas adjunta a tus ideas las fotos y los videos que elijas.',
      },
    },
  },
  // Without granular chunks, code that two lazy screens share becomes part of the first load.
  experiments: { baseUrl: '/app', chunking: { mode: 'granular' } },
  plugins: [
    [
      'expo-camera',
      { cameraPermission, microphonePermission, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      { cameraPermission, microphonePermission, photosPermission },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: brandColor,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
