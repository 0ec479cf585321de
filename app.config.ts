import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.trunkline.console';
const DARK_BACKGROUND = '#0B0F14';
const LIGHT_BACKGROUND = '#F2F4F8';

/** iOS transport security is off for the switches' sake, so HTTPS for the sync server is enforced here. */
function parseSyncServerUrl(value: string | undefined): string | undefined {
  const text = value?.trim();
  if (!text) return undefined;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.username || url.password || url.search || url.hash) {
    throw new Error('SYNC_SERVER_URL must be an https:// URL without credentials, a query or a fragment');
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

function declareAccessedApi(category: string, ...reasonCodes: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasonCodes,
  };
}

const appConfig: ExpoConfig = {
  name: 'Trunkline',
  slug: 'trunkline',
  scheme: 'trunkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // React Native, Expo and MMKV call these APIs for the app's own settings, files and timers.
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', 'CA92.1'),
        declareAccessedApi('FileTimestamp', 'C617.1', '3B52.1'),
        declareAccessedApi('SystemBootTime', '35F9.1'),
        declareAccessedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: [
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.VIBRATE',
      // expo-screen-capture registers a callback at launch, which throws on Android 14 without this.
      'android.permission.DETECT_SCREEN_CAPTURE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/withIosSwitchAccess.ts',
    './plugins/withAndroidNetworkSecurity.ts',
    ['expo-local-authentication', { faceIDPermission: 'Trunkline uses Face ID to check that it is you.' }],
    // Its backup rules also keep app data out of device-to-device transfer, which ignores allowBackup.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: { syncServerUrl: parseSyncServerUrl(process.env.SYNC_SERVER_URL) },
};

export default appConfig;
