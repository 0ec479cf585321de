import { captureReadResult } from '../../model/readResult';
import type { DriverOptions, SwitchDriver } from '../SwitchDriver';
import { parseConfigTree } from './configTree';
import { createNxapiClient } from './createNxapiClient';
import { createNxosReads } from './createNxosReads';
import { createNxosWrites } from './createNxosWrites';
import { requireConfigText } from './parsers/parseConfigText';

export function createNxosDriver(options: DriverOptions): SwitchDriver & { platform: 'nxos' } {
  const client = createNxapiClient(options);
  return {
    platform: 'nxos',
    capabilities: { maxCheckpointCount: 10, canPollLldpAndFlash: true, hasRollbackPatch: true },
    configReader: {
      async readRunningConfig() {
        const [configText = ''] = await client.readText(['show running-config']);
        return parseConfigTree(requireConfigText(configText));
      },
      async readStructuredResults(commands) {
        const getBody = await client.readIndependently(commands);
        return Promise.all(commands.map((command) => captureReadResult(() => getBody(command))));
      },
      readStructured: client.readStructured,
      readText: client.readText,
    },
    ...createNxosReads(client, options.getCurrentTime),
    ...createNxosWrites(client),
  };
}
