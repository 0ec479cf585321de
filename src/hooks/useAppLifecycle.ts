import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppRuntime } from '../lib/createAppRuntime';
import type { Entitlement } from '../lib/entitlement/EntitlementStore';
import { setLinkState } from '../lib/store/connectionSlice';
import { cacheEntitlement } from '../lib/store/entitlementSlice';

/** Feeds link state, foreground changes and the store's entitlement into the app, and starts sync. */
export function useAppLifecycle({ services, store, persistor, syncEngine }: AppRuntime): void {
  useEffect(() => syncEngine.startAutomaticSync(), [syncEngine]);

  useEffect(() => {
    const storeEntitlement = (entitlement: Entitlement) => void store.dispatch(cacheEntitlement(entitlement));

    function refreshEntitlement(): void {
      // When the store cannot be asked, the cached entitlement and its offline grace apply.
      services.entitlementStore.getCurrentEntitlement().then(storeEntitlement, () => undefined);
    }

    refreshEntitlement();
    const removeEntitlementListener = services.entitlementStore.addEntitlementListener(storeEntitlement);
    const removeLinkListener = services.networkMonitor.addLinkListener((isLinkUp) =>
      store.dispatch(setLinkState(isLinkUp)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        refreshEntitlement();
        void syncEngine.syncProfiles();
      } else {
        void persistor.flush();
      }
    });
    return () => {
      removeEntitlementListener();
      removeLinkListener();
      appStateSubscription.remove();
    };
  }, [services, store, persistor, syncEngine]);
}
