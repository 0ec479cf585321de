import Constants from 'expo-constants';
import { Platform } from 'react-native';

const SYNC_SERVER_PORT = 4000;

/**
 * The sync server on the machine that serves the bundle. EXPO_PUBLIC_SYNC_SERVER_URL overrides it, as does
 * `?syncServerUrl=` in a browser.
 */
export function getSyncServerUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`,
  );
  return (
    bundleUrl.searchParams.get('syncServerUrl') ??
    process.env.EXPO_PUBLIC_SYNC_SERVER_URL ??
    `http://${bundleUrl.hostname}:${SYNC_SERVER_PORT}`
  );
}
