import type { NxosConfigReader } from '../drivers/nxos/NxosConfigReader';

/** Reads show commands in one request. The command of a disabled feature gives an empty body. */
export async function readFeatureBodies(reader: NxosConfigReader, commands: string[]): Promise<unknown[]> {
  const results = await reader.readStructuredResults(commands);
  return results.map(({ data, error }) => {
    if (error && error.kind !== 'featureDisabled') throw error;
    return data ?? {};
  });
}
