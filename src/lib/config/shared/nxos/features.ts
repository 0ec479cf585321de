import { type ConfigNode, matchNodes } from '../../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../../drivers/nxos/NxosConfigReader';
import type { CliCommand } from '../../../drivers/operation';

/** Reads show commands in one request. The command of a disabled feature gives an empty body. */
export async function readFeatureBodies(reader: NxosConfigReader, commands: string[]): Promise<unknown[]> {
  const results = await reader.readStructuredResults(commands);
  return results.map(({ data, error }) => {
    if (error && error.kind !== 'featureDisabled') throw error;
    return data ?? {};
  });
}

export function parseEnabledFeatures(runningConfig: ConfigNode[]): string[] {
  return matchNodes(runningConfig, /^feature (.+)$/).flatMap(({ groups }) => groups);
}

export function planFeatures(enabledFeatures: string[], requiredFeatures: string[]): CliCommand[] {
  return [...new Set(requiredFeatures)]
    .filter((name) => !enabledFeatures.includes(name))
    .map((name) => `feature ${name}`);
}

/** Enables the feature first, unless it is enabled or there is nothing to send. */
export function planWithFeature(
  enabledFeatures: string[],
  featureName: string,
  commands: CliCommand[],
): CliCommand[] {
  return commands.length === 0 ? [] : [...planFeatures(enabledFeatures, [featureName]), ...commands];
}
