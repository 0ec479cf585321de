import type { DriverOptions, SwitchDriver } from '../SwitchDriver';
import { createFlashReader } from './createFlashReader';
import { createLayer2Reads } from './createLayer2Reads';
import { createLayer3Reads } from './createLayer3Reads';
import { createPortReads } from './createPortReads';
import { createRestconfClient } from './createRestconfClient';
import { createSystemReader } from './createSystemReader';
import { createSystemReads } from './createSystemReads';
import { createWrites } from './createWrites';

export function createIosxeDriver(options: DriverOptions): SwitchDriver & { platform: 'iosxe' } {
  const client = createRestconfClient(options);
  const system = createSystemReader(client);
  const context = {
    client,
    system,
    flash: createFlashReader(client, system),
    getCurrentTime: options.getCurrentTime,
  };

  return {
    platform: 'iosxe',
    capabilities: { maxCheckpointCount: null, canPollLldpAndFlash: false, hasRollbackPatch: false },
    configReader: { getRelease: system.getRelease, readNode: (path) => client.readNode(path) },
    ...createSystemReads(context),
    ...createPortReads(context),
    ...createLayer2Reads(context),
    ...createLayer3Reads(context),
    ...createWrites(context),
    verifyLogin: client.verifyLogin,
    // IOS-XE has no vPC, and no RPC that returns a file's content or a configuration difference.
    getVpcStatus: async () => null,
    getUnsavedDiff: async () => null,
    getRollbackPatch: async () => null,
  };
}
