import { createShapeError } from '../replyValues';
import type { RestconfClient } from './createRestconfClient';
import { parseDeviceHardware, type DeviceHardware } from './parsers/parseDeviceHardware';
import { DEVICE_HARDWARE_PATH } from './readPaths';
import type { IosxeRelease } from './release';

/** Keeps the release and clock from the latest hardware read, so that other reads need no request for them. */
export interface SystemReader {
  /** Always asks the switch. */
  readHardware(): Promise<DeviceHardware>;
  getRelease(): Promise<IosxeRelease>;
  getClock(): Promise<Pick<DeviceHardware, 'bootTime' | 'currentTime'>>;
}

interface HardwareSnapshot {
  hardware: DeviceHardware;
  /** Epoch milliseconds on the phone's clock. */
  receivedAt: number;
}

export function createSystemReader(client: RestconfClient): SystemReader {
  let latestSnapshot: HardwareSnapshot | null = null;
  let pendingSnapshot: Promise<HardwareSnapshot> | null = null;

  async function fetchSnapshot(): Promise<HardwareSnapshot> {
    try {
      const hardware = parseDeviceHardware(await client.readNode(DEVICE_HARDWARE_PATH));
      const snapshot = { hardware, receivedAt: Date.now() };
      if (hardware.release) latestSnapshot = snapshot;
      return snapshot;
    } finally {
      pendingSnapshot = null;
    }
  }

  function readSnapshot(): Promise<HardwareSnapshot> {
    pendingSnapshot = fetchSnapshot();
    return pendingSnapshot;
  }

  async function getSnapshot(): Promise<HardwareSnapshot> {
    return latestSnapshot ?? pendingSnapshot ?? readSnapshot();
  }

  return {
    readHardware: async () => (await readSnapshot()).hardware,

    async getRelease() {
      const { release } = (await getSnapshot()).hardware;
      if (!release) throw createShapeError('software-version', 'a banner with a version number');
      return release;
    },

    async getClock() {
      const { hardware, receivedAt } = await getSnapshot();
      const { bootTime, currentTime } = hardware;
      return { bootTime, currentTime: currentTime === null ? null : currentTime + Date.now() - receivedAt };
    },
  };
}
