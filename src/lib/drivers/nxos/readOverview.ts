import type { Overview } from '../../model/overview';
import { captureReadResult } from '../../model/readResult';
import type { NxapiClient } from './createNxapiClient';
import { parseEnvironment } from './parsers/parseEnvironment';
import { parseInterfaces } from './parsers/parseInterfaces';
import { parseInventory } from './parsers/parseInventory';
import { parsePlatformInfo } from './parsers/parsePlatformInfo';
import { parseSystemResources } from './parsers/parseSystemResources';

/** Virtual switches may lack `show environment`. It is last, because some releases stop at the first failure. */
const OVERVIEW_COMMANDS = [
  'show version',
  'show interface',
  'show system resources',
  'show inventory',
  'show environment',
];

export async function readOverview(client: NxapiClient, getCurrentTime: () => number): Promise<Overview> {
  const getBody = await client.readIndependently(OVERVIEW_COMMANDS);
  const inventory = await captureReadResult(() => parseInventory(getBody('show inventory')));
  return {
    capturedAt: getCurrentTime(),
    platformInfo: await captureReadResult(() => parsePlatformInfo(getBody('show version'), inventory.data)),
    interfaces: await captureReadResult(() => parseInterfaces(getBody('show interface'))),
    resources: await captureReadResult(() => parseSystemResources(getBody('show system resources'))),
    environment: await captureReadResult(() => parseEnvironment(getBody('show environment'))),
    // NX-OS has no alarm table; its faults appear in the environment.
    deviceAlarms: [],
    savedState: null,
  };
}
