import { resetSyncState, updateSyncState } from '../store/syncSlice';
import { type LinkedDevice, SyncError } from './SyncApi';
import type { SyncContext } from './SyncContext';

function findCurrentDeviceId(devices: LinkedDevice[]): string | undefined {
  return devices.find(({ isCurrent }) => isCurrent)?.id;
}

/** Turns sync off if this device was unlinked or its group was erased, so that nothing is uploaded again. */
export async function refreshMembership({ store, syncApi, installId }: SyncContext): Promise<void> {
  const devices = await syncApi.listDevices(installId);
  const deviceId = findCurrentDeviceId(devices);
  const previousDeviceId = findCurrentDeviceId(store.getState().sync.devices);
  if (!previousDeviceId || deviceId === previousDeviceId) {
    store.dispatch(updateSyncState({ devices }));
    return;
  }
  // A new device ID means that an upload arrived just after the removal and started a new group.
  if (deviceId) await syncApi.unlinkDevice(installId, deviceId);
  store.dispatch(resetSyncState({ wasRemoved: true }));
}

/** Returns null if sync is off, which includes finding that this device was removed. */
export async function createLinkCode(context: SyncContext): Promise<string | null> {
  const { store, services, syncApi, installId } = context;
  await refreshMembership(context);
  if (!store.getState().sync.isEnabled) return null;
  const { code } = await syncApi.createLinkCode(installId, services.deviceName);
  await refreshMembership(context);
  return code;
}

/** Sync is turned on only once the code is accepted, so a mistyped code uploads nothing. */
export async function joinGroup(context: SyncContext, code: string): Promise<void> {
  const { store, services, syncApi, installId } = context;
  await refreshMembership(context);
  const devices = await syncApi.redeemLinkCode(installId, code, services.deviceName);
  store.dispatch(updateSyncState({ devices, isEnabled: true, wasRemoved: false }));
}

export async function unlinkDevice(
  { store, syncApi, installId }: SyncContext,
  device: LinkedDevice,
): Promise<void> {
  try {
    await syncApi.unlinkDevice(installId, device.id);
  } catch (error) {
    const isAlreadyUnlinked = error instanceof SyncError && error.kind === 'notFound';
    if (!isAlreadyUnlinked) throw error;
  }
  const devices = store.getState().sync.devices.filter(({ id }) => id !== device.id);
  store.dispatch(device.isCurrent ? resetSyncState({ wasRemoved: false }) : updateSyncState({ devices }));
}

export async function eraseGroup({ store, syncApi, installId }: SyncContext): Promise<void> {
  await syncApi.eraseGroup(installId);
  store.dispatch(resetSyncState({ wasRemoved: false }));
}
