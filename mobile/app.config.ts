import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

const PRIMARY_COLOR = '#006DE2';
const DARK_HEADER_COLOR = '#0B3E7A';
const APP_ID = process.env.CABAS_APP_ID ?? 'fr.cabas.app';

const androidMapsKey = process.env.CABAS_ANDROID_MAPS_KEY;

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Cabas uses the camera to scan pickup QR codes and to take photos for support.',
  NSPhotoLibraryUsageDescription: 'Cabas sends the photo that you choose to support.',
  NSLocationWhenInUseUsageDescription: 'Cabas uses your location to show deliveries near you.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'While you carry an order, Cabas uses your location to tell the recipient when you will arrive. It stops when the delivery ends.',
};

const FRENCH_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Cabas utilise l’appareil photo pour scanner les QR codes de retrait et prendre des photos pour l’assistance.',
  NSPhotoLibraryUsageDescription: 'Cabas envoie à l’assistance la photo que vous choisissez.',
  NSLocationWhenInUseUsageDescription:
    'Cabas utilise votre position pour afficher les livraisons près de vous.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Pendant que vous transportez une commande, Cabas utilise votre position pour indiquer votre heure d’arrivée au destinataire. Le suivi s’arrête à la fin de la livraison.',
};

const config: ExpoConfig = {
  name: 'Cabas',
  slug: 'cabas',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, fr: { ios: FRENCH_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY_COLOR },
    allowBackup: false,
    googleServicesFile: process.env.CABAS_GOOGLE_SERVICES_FILE,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: ENGLISH_PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH_PERMISSION_TEXTS.NSCameraUsageDescription,
        photosPermission: ENGLISH_PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          ENGLISH_PERMISSION_TEXTS.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PRIMARY_COLOR,
        dark: { backgroundColor: DARK_HEADER_COLOR },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: {
    apiUrl: process.env.CABAS_API_URL,
    hasAndroidMapsKey: Boolean(androidMapsKey),
  },
};

/** expo-task-manager declares the `fetch` background mode, which the app never uses. */
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

export default withoutBackgroundFetch(config);
