import { type ConfigNode, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import { readNumber } from '../../drivers/replyValues';
import { formatVlanList, parseVlanList, subtractVlanIds } from '../../model/vlanList';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indexPorts, listAccessPortNames, readNxosPorts } from '../shared/layer2Ports';
import { parseEnabledFeatures, planWithFeature } from '../shared/nxos/features';
import { planMode } from '../shared/nxos/planning';
import { PRIVATE_PORT_MODES, PRIVATE_VLAN_TYPES, type PrivatePort, type PrivateVlanConfig } from './schema';
import { listVlanSteps, type VlanStep } from './vlanSteps';

export const MODE_COMMAND = 'switchport mode private-vlan';
const PORT_VLAN_COMMANDS = {
  host: 'switchport private-vlan host-association',
  promiscuous: 'switchport private-vlan mapping',
};

/** Joins the last capture of each line, because a long list continues on `add` lines. */
function parseListedVlanIds(matches: { groups: string[] }[]): number[] {
  return parseVlanList(matches.map(({ groups }) => groups.at(-1)).join(',')) ?? [];
}

function parseVlans(runningConfig: ConfigNode[]): PrivateVlanConfig['vlans'] {
  const vlans: PrivateVlanConfig['vlans'] = {};
  for (const node of matchNodes(runningConfig, /^vlan ([\d,-]+)$/)) {
    const type = PRIVATE_VLAN_TYPES.find((name) => hasLine(node.children, `private-vlan ${name}`));
    if (!type) continue;
    const secondaryVlanIds = parseListedVlanIds(
      matchNodes(node.children, /^private-vlan association (?:add )?(.+)$/),
    );
    for (const vlanId of parseListedVlanIds([node])) vlans[vlanId] = { type, secondaryVlanIds };
  }
  return vlans;
}

function parsePort(portLines: ConfigNode[]): PrivatePort | null {
  const mode = PRIVATE_PORT_MODES.find((name) => hasLine(portLines, `${MODE_COMMAND} ${name}`));
  if (!mode) return null;
  const matches = matchNodes(portLines, new RegExp(`^${PORT_VLAN_COMMANDS[mode]} (\\d+) (?:add )?(.+)$`));
  return {
    mode,
    primaryVlanId: readNumber(matches[0]?.groups[0]),
    secondaryVlanIds: parseListedVlanIds(matches),
  };
}

/** Private VLAN trunks, and the mappings of VLAN interfaces. */
function listUnmodelledLines(runningConfig: ConfigNode[]): string[] {
  return matchNodes(runningConfig, /^interface /).flatMap((node) =>
    planMode(
      node.line,
      matchNodes(node.children, /^private-vlan |private-vlan.* trunk/).map(({ line }) => line),
    ),
  );
}

/** Without a keyword these commands append, so both directions are explicit. */
function planVlanIds(command: string, before: number[], after: number[]): CliCommand[] {
  const edits = { remove: subtractVlanIds(before, after), add: subtractVlanIds(after, before) };
  return Object.entries(edits)
    .filter(([, vlanIds]) => vlanIds.length > 0)
    .map(([keyword, vlanIds]) => `${command} ${keyword} ${formatVlanList(vlanIds)}`);
}

function planVlanStep({ kind, vlanId, before, after }: VlanStep): CliCommand[] {
  const subcommands =
    kind === 'association'
      ? planVlanIds('private-vlan association', before, after)
      : [...(before ? [`no private-vlan ${before}`] : []), ...(after ? [`private-vlan ${after}`] : [])];
  // The switch applies a VLAN's settings when its mode is left.
  return [...planMode(`vlan ${vlanId}`, subcommands), 'exit'];
}

export function formatPortVlanLines({ mode, primaryVlanId, secondaryVlanIds }: PrivatePort): string[] {
  return primaryVlanId === null
    ? []
    : [`${PORT_VLAN_COMMANDS[mode]} ${primaryVlanId} ${formatVlanList(secondaryVlanIds)}`];
}

function planPortLines({ before, after }: ObjectChange<PrivatePort>): CliCommand[] {
  if (
    before?.mode === 'promiscuous' &&
    after?.mode === 'promiscuous' &&
    before.primaryVlanId === after.primaryVlanId
  ) {
    const command = `${PORT_VLAN_COMMANDS.promiscuous} ${after.primaryVlanId}`;
    return planVlanIds(command, before.secondaryVlanIds, after.secondaryVlanIds);
  }
  const commands = before?.primaryVlanId ? [`no ${PORT_VLAN_COMMANDS[before.mode]}`] : [];
  if (!after) return [...commands, 'switchport mode access'];
  if (after.mode !== before?.mode) commands.push(`${MODE_COMMAND} ${after.mode}`);
  return [...commands, ...formatPortVlanLines(after)];
}

export const nxosPrivateVlanPlanner: NxosPlanner<PrivateVlanConfig> = {
  async readConfig(reader) {
    const { runningConfig, ports } = await readNxosPorts(reader);
    return {
      vlans: parseVlans(runningConfig),
      ports: indexPorts(ports, parsePort),
      context: {
        enabledFeatures: parseEnabledFeatures(runningConfig),
        accessPortNames: listAccessPortNames(ports),
        vtpEffect: 'none',
        unmodelledLines: listUnmodelledLines(runningConfig),
      },
    };
  },

  planChange({ vlans, ports, context }, desiredConfig) {
    const commands = [
      ...listVlanSteps(vlans, desiredConfig.vlans).flatMap(planVlanStep),
      ...listObjectChanges(ports, desiredConfig.ports).flatMap((change) =>
        planMode(`interface ${change.key}`, planPortLines(change)),
      ),
    ];
    return planWithFeature(context.enabledFeatures, 'private-vlan', commands);
  },
};
