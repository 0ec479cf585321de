import { type ConfigNode, matchNodes } from '../../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../../drivers/nxos/NxosConfigReader';
import { readTable } from '../../../drivers/nxos/nxosValues';
import type { CliCommand } from '../../../drivers/operation';
import { readString, requireObject } from '../../../drivers/replyValues';
import { SwitchError } from '../../../model/switchError';

/** `show feature` lists these under another name than their `feature` command has. */
const LISTED_FEATURE_NAMES: Record<string, string> = {
  hsrp: 'hsrp_engine',
  'nv overlay': 'nve',
  'sla sender': 'sla_sender',
};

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

/**
 * Reads the running configuration, and rejects with `unsupported` if the switch lists none of `featureNames`.
 * A feature list that cannot be read is no evidence of that.
 */
export async function readFeatureConfig(
  reader: NxosConfigReader,
  featureNames: readonly string[],
): Promise<ConfigNode[]> {
  const runningConfig = await reader.readRunningConfig();
  if (parseEnabledFeatures(runningConfig).some((name) => featureNames.includes(name))) return runningConfig;

  const [result] = await reader.readStructuredResults(['show feature']);
  const listedNames = readTable(
    requireObject(result?.data ?? {}, 'The command body'),
    'cfcFeatureCtrlTable',
  ).flatMap((row) => readString(row.cfcFeatureCtrlName2) ?? []);
  const isListed = featureNames.some((name) => listedNames.includes(LISTED_FEATURE_NAMES[name] ?? name));
  if (listedNames.length > 0 && !isListed)
    throw new SwitchError(
      'unsupported',
      `show feature must list one of featureNames: ${featureNames.join(', ')}`,
    );
  return runningConfig;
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
