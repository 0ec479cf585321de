import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import * as ExpoSecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { loadSwitchTransportModule } from '../../../modules/switch-transport';
import { createPlatformEntitlementStore } from '../entitlement/createPlatformEntitlementStore';
import { t } from '../i18n/i18n';
import { createProductionSyncApi } from '../sync/createProductionSyncApi';
import { createNativeSwitchTransport } from '../transport/createNativeSwitchTransport';
import type { AppServices, NetworkMonitor, SecureStore, ShareService } from './AppServices';
import { phoneDeviceAuthenticator } from './phoneDeviceAuthenticator';
import { phoneFilePicker } from './phoneFilePicker';
import { systemClock } from './systemClock';

const MAX_DEVICE_NAME_LENGTH = 64;
const SECURE_STORE_OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

const networkMonitor: NetworkMonitor = {
  addLinkListener(listener) {
    const reportLinkState = ({ type }: NetworkState) => listener(type !== NetworkStateType.NONE);
    void getNetworkStateAsync().then(reportLinkState);
    const subscription = addNetworkStateListener(reportLinkState);
    return () => subscription.remove();
  },
};

const shareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};

export function createPhoneServices(): AppServices {
  return {
    switchTransport: createNativeSwitchTransport(loadSwitchTransportModule()),
    secureStore,
    keyValueStorage: createMMKV(),
    entitlementStore: createPlatformEntitlementStore(),
    networkMonitor,
    deviceAuthenticator: phoneDeviceAuthenticator,
    shareService,
    filePicker: phoneFilePicker,
    syncApi: createProductionSyncApi(Constants.expoConfig?.extra?.syncServerUrl),
    deviceName: Constants.deviceName?.trim().slice(0, MAX_DEVICE_NAME_LENGTH) || t('sync.devices.unnamed'),
    clock: systemClock,
    createUuid: randomUUID,
  };
}
