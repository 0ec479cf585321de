import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import { getMember, readNumber, readString } from '../../drivers/replyValues';
import { sortNaturally } from '../../model/naturalSort';
import { SwitchError } from '../../model/switchError';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planMode, planValue } from '../shared/nxos/planning';
import { type Extender, type FexConfig, getDefaultDescription, listPortChanges } from './schema';

function parseExtender(runningConfig: ConfigNode[], fexId: string, lines: ConfigNode[]): Extender {
  const isAssociated = ({ children }: ConfigNode) => hasLine(children, `fex associate ${fexId}`);
  const channelId = readNumber(
    matchNodes(runningConfig, /^interface port-channel(\d+)$/).find(isAssociated)?.groups[0],
  );
  const isMember = ({ children }: ConfigNode) => hasLine(children, `channel-group ${channelId}`);
  const ports = matchNodes(runningConfig, /^interface (Ethernet\S+)$/).filter(
    channelId === null ? isAssociated : isMember,
  );
  const description = findValue(lines, 'description')?.replace(/^"(.*)"$/, '$1') ?? null;
  return {
    description: description === getDefaultDescription(fexId) ? null : description,
    channelId,
    portNames: sortNaturally(ports.flatMap(({ groups }) => groups)),
  };
}

/** `chassisName` is `chassis_id` of `show version`, such as `Nexus9000 C9396PX Chassis`. */
export function parseFexConfig(runningConfig: ConfigNode[], chassisName: string): FexConfig {
  if (/Nexus ?3|00v |NX-OSv/.test(chassisName))
    throw new SwitchError(
      'unsupported',
      `chassisName must support fabric extenders; received ${chassisName}`,
    );
  const featureCommand = /Nexus ?[56]/.test(chassisName) ? 'feature fex' : 'feature-set fex';
  const isEnabled = hasLine(runningConfig, featureCommand);
  const blocks = matchNodes(runningConfig, /^fex (\d+)$/).map(({ groups: [fexId = ''], children }) => ({
    fexId,
    children,
  }));
  return {
    settings: { isEnabled },
    extenders: Object.fromEntries(
      blocks.map(({ fexId, children }) => [fexId, parseExtender(runningConfig, fexId, children)]),
    ),
    context: {
      featureCommand,
      needsInstallation:
        featureCommand === 'feature-set fex' && !hasLine(runningConfig, 'install feature-set fex'),
      channelIds: matchNodes(runningConfig, /^interface port-channel(\d+)$/).map(({ groups }) =>
        Number(groups[0]),
      ),
      usedPortNames: matchNodes(runningConfig, /^interface (Ethernet\S+)$/)
        .filter(({ children }) => matchNodes(children, /^(channel-group|fex associate) /).length > 0)
        .flatMap(({ groups }) => groups),
      unmodelledLines: Object.fromEntries(
        blocks.map(({ fexId, children }) => [
          fexId,
          children
            .map(({ line }) => line)
            .filter((line) => !/^(description |pinning max-links 1$)/.test(line)),
        ]),
      ),
    },
  };
}

export function formatFabricChannel(fexId: string, channelId: number): string[] {
  return planMode(`interface port-channel${channelId}`, [
    'switchport',
    'switchport mode fex-fabric',
    `fex associate ${fexId}`,
  ]);
}

function planExtender(change: ObjectChange<Extender>): CliCommand[] {
  const { key: fexId, before, after } = change;
  const { addedNames, removedNames } = listPortChanges(change);
  // A port keeps the settings of the port-channel that it leaves.
  const removalCommands = removedNames.flatMap((name) =>
    planMode(`interface ${name}`, [
      ...(before?.channelId ? ['no channel-group'] : []),
      `no fex associate ${fexId}`,
      'no switchport mode fex-fabric',
    ]),
  );
  if (!after) {
    const channelCommands = before?.channelId ? [`no interface port-channel${before.channelId}`] : [];
    return [...removalCommands, ...channelCommands, `no fex ${fexId}`];
  }

  const subcommands = planValue('description', before?.description ?? null, after.description);
  return [
    ...(before ? planMode(`fex ${fexId}`, subcommands) : [`fex ${fexId}`, ...indentLines(subcommands)]),
    ...(after.channelId && !before?.channelId ? formatFabricChannel(fexId, after.channelId) : []),
    // `force` copies the association from the port-channel; associating the port itself would err-disable it.
    ...addedNames.flatMap((name) =>
      planMode(`interface ${name}`, [`channel-group ${after.channelId} force`]),
    ),
    // Last, so that the extender keeps a link while its fabric ports are replaced.
    ...removalCommands,
  ];
}

export const nxosFexPlanner: NxosPlanner<FexConfig> = {
  async readConfig(reader) {
    const [runningConfig, [versionBody]] = await Promise.all([
      reader.readRunningConfig(),
      reader.readStructured(['show version']),
    ]);
    return parseFexConfig(runningConfig, readString(getMember(versionBody, 'chassis_id')) ?? '');
  },

  planChange({ settings, extenders, context }, desiredConfig) {
    const commands = listObjectChanges(extenders, desiredConfig.extenders).flatMap(planExtender);
    if (settings.isEnabled === desiredConfig.settings.isEnabled) return commands;
    if (settings.isEnabled) return [...commands, `no ${context.featureCommand}`];
    return [
      ...(context.needsInstallation ? ['install feature-set fex'] : []),
      context.featureCommand,
      ...commands,
    ];
  },
};
