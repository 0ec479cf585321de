import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { loadBackgroundTaskModule } from '../../../modules/background-task';
import { loadSwitchTransportModule } from '../../../modules/switch-transport';
import { createPlatformEntitlementStore } from '../entitlement/createPlatformEntitlementStore';
import { t } from '../i18n/i18n';
import { createProductionSyncApi } from '../sync/createProductionSyncApi';
import { createNativeSwitchTransport } from '../transport/createNativeSwitchTransport';
import type { AppServices, SecureStore } from './AppServices';
import { createUninterruptedRunner } from './createUninterruptedRunner';
import { phoneDeviceAuthenticator } from './phoneDeviceAuthenticator';
import { phoneFilePicker } from './phoneFilePicker';
import { phoneNetworkMonitor } from './phoneNetworkMonitor';
import { phoneShareService } from './phoneShareService';

const MAX_DEVICE_NAME_LENGTH = 64;
const SECURE_STORE_OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export function createPhoneServices(): AppServices {
  const backgroundTaskModule = loadBackgroundTaskModule();
  return {
    switchTransport: createNativeSwitchTransport(loadSwitchTransportModule()),
    secureStore,
    keyValueStorage: createMMKV(),
    entitlementStore: createPlatformEntitlementStore(),
    networkMonitor: phoneNetworkMonitor,
    deviceAuthenticator: phoneDeviceAuthenticator,
    shareService: phoneShareService,
    filePicker: phoneFilePicker,
    syncApi: createProductionSyncApi(Constants.expoConfig?.extra?.syncServerUrl),
    deviceName: Constants.deviceName?.trim().slice(0, MAX_DEVICE_NAME_LENGTH) || t('sync.devices.unnamed'),
    clock: {
      getCurrentTime: () => Date.now(),
      waitForDelay: (delayMs) => backgroundTaskModule.waitForDelay(delayMs),
    },
    createUuid: randomUUID,
    runUninterrupted: createUninterruptedRunner(backgroundTaskModule),
  };
}
