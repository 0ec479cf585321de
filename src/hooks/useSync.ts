import { useMutation } from '@tanstack/react-query';
import { LINK_CODE_LIFETIME_MS } from '../lib/sync/linkCode';
import { useRuntime } from './useRuntime';

/** False in a build without a sync server. */
export function useIsSyncConfigured(): boolean {
  return useRuntime().services.syncApi !== null;
}

export function useCreateLinkCode() {
  const { syncEngine, services, store } = useRuntime();
  return useMutation({
    async mutationFn() {
      const code = await syncEngine.createLinkCode();
      if (code === null) return null;
      return {
        code,
        expiresAt: services.clock.getCurrentTime() + LINK_CODE_LIFETIME_MS,
        existingDeviceIds: store.getState().sync.devices.map(({ id }) => id),
      };
    },
  });
}

export function useJoinGroup() {
  return useMutation({ mutationFn: useRuntime().syncEngine.joinGroup });
}

export function useUnlinkDevice() {
  return useMutation({ mutationFn: useRuntime().syncEngine.unlinkDevice });
}

export function useEraseGroup() {
  return useMutation({ mutationFn: useRuntime().syncEngine.eraseGroup });
}
