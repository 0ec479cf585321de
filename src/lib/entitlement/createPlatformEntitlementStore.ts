import { Platform } from 'react-native';
import { loadStoreKitModule } from '../../../modules/store-kit';
import type { EntitlementStore } from './EntitlementStore';
import { StoreKitEntitlementStore } from './StoreKitEntitlementStore';
import { UnavailableEntitlementStore } from './UnavailableEntitlementStore';

export function createPlatformEntitlementStore(): EntitlementStore {
  return Platform.OS === 'ios'
    ? new StoreKitEntitlementStore(loadStoreKitModule())
    : new UnavailableEntitlementStore();
}
