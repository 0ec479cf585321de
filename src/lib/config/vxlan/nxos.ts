import isEqual from 'fast-deep-equal';
import type { CliCommand } from '../../drivers/operation';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planFeatures, readFeatureConfig } from '../shared/nxos/features';
import { planFlag, planLines, planMode, planValue, suppressPrompts } from '../shared/nxos/planning';
import {
  formatDistinguisherLine,
  formatPeerLines,
  formatReplicationLine,
  formatTargetLines,
  formatVrfTargetLines,
} from './formatConfig';
import { parseVxlanConfig } from './nxosReading';
import {
  type EvpnSettings,
  type Layer2Vni,
  NO_EVPN_SETTINGS,
  NVE_NAME,
  type NveSettings,
  type Replication,
  type TenantVrf,
  type VniMapping,
  type VxlanConfig,
} from './schema';

const NVE_MODE = `interface ${NVE_NAME}`;
const NEW_NVE: NveSettings = { sourceInterfaceName: null, isEnabled: false, usesEvpn: false };

function planNve(before: NveSettings, after: NveSettings): CliCommand[] {
  const subcommands = [
    ...planValue('source-interface', before.sourceInterfaceName, after.sourceInterfaceName),
    ...planFlag('host-reachability protocol bgp', before.usesEvpn, after.usesEvpn),
  ];
  if (subcommands.length === 0)
    return planMode(NVE_MODE, planFlag('shutdown', !before.isEnabled, !after.isEnabled));
  // The switch accepts these settings only while the interface is shut down.
  return suppressPrompts(
    planMode(NVE_MODE, [
      ...(before.isEnabled ? ['shutdown'] : []),
      ...subcommands,
      ...(after.isEnabled ? ['no shutdown'] : []),
    ]),
  );
}

/** The switch applies a VLAN's settings when its mode is left. */
function planVlanCommand(vlanId: number | null | undefined, command: CliCommand): CliCommand[] {
  return vlanId ? [...planMode(`vlan ${vlanId}`, [command]), 'exit'] : [];
}

function planMember(vni: string, before: Replication | null, after: Replication | null): CliCommand[] {
  if (isEqual(before, after)) return [];
  if (!after) return planMode(NVE_MODE, [`no member vni ${vni}`]);
  const subcommands =
    before?.type === 'static' && after.type === 'static'
      ? [
          ...formatReplicationLine(after),
          ...indentLines(planLines(formatPeerLines(before), formatPeerLines(after))),
        ]
      : [
          ...(before?.type === 'multicast'
            ? ['no mcast-group']
            : planLines(formatReplicationLine(before), [])),
          ...formatReplicationLine(after),
          ...indentLines(formatPeerLines(after)),
        ];
  return planMode(NVE_MODE, [`member vni ${vni}`, ...indentLines(subcommands)]);
}

/** A new value replaces the old one without first withdrawing every route. */
function planDistinguisher(before: EvpnSettings, after: EvpnSettings): CliCommand[] {
  return planLines(formatDistinguisherLine(before), formatDistinguisherLine(after)).slice(-1);
}

function planEvpnVni(vni: string, before: EvpnSettings, after: EvpnSettings): CliCommand[] {
  if (isEqual(before, after)) return [];
  if (isEqual(after, NO_EVPN_SETTINGS)) return planMode('evpn', [`no vni ${vni} l2`]);
  const subcommands = [
    ...planDistinguisher(before, after),
    ...planLines(formatTargetLines(before), formatTargetLines(after)),
  ];
  return planMode('evpn', planMode(`vni ${vni} l2`, subcommands));
}

function planLayer2Vni({ key: vni, before, after }: ObjectChange<Layer2Vni>): CliCommand[] {
  const commands = [
    ...planMember(vni, before?.replication ?? null, after?.replication ?? null),
    ...planEvpnVni(vni, before?.evpn ?? NO_EVPN_SETTINGS, after?.evpn ?? NO_EVPN_SETTINGS),
  ];
  if (!after) return [...commands, ...planVlanCommand(before?.vlanId, 'no vn-segment')];
  return before?.vlanId ? commands : [...planVlanCommand(after.vlanId, `vn-segment ${vni}`), ...commands];
}

function planLayer3Creation(
  vrfName: string,
  { vni, vlanId }: VniMapping,
  evpnCommands: CliCommand[],
): CliCommand[] {
  return [
    ...planVlanCommand(vlanId, `vn-segment ${vni}`),
    ...planMode(`vrf context ${vrfName}`, [`vni ${vni}`, ...evpnCommands]),
    ...planMode(`interface Vlan${vlanId}`, [`vrf member ${vrfName}`, 'ip forward', 'no shutdown']),
    ...planMode(NVE_MODE, [`member vni ${vni} associate-vrf`]),
  ];
}

function planLayer3Deletion(
  vrfName: string,
  { vni, vlanId }: VniMapping,
  evpnCommands: CliCommand[],
): CliCommand[] {
  return [
    ...planMode(NVE_MODE, [`no member vni ${vni} associate-vrf`]),
    ...planMode(`vrf context ${vrfName}`, [`no vni ${vni}`, ...evpnCommands]),
    ...planVlanCommand(vlanId, 'no vn-segment'),
  ];
}

function planVrf({ key: vrfName, before, after }: ObjectChange<TenantVrf>): CliCommand[] {
  if (!before || !after) return [];
  const evpnCommands = [
    ...planDistinguisher(before.evpn, after.evpn),
    ...planMode(
      'address-family ipv4 unicast',
      planLines(formatVrfTargetLines(before.evpn), formatVrfTargetLines(after.evpn)),
    ),
  ];
  if (after.layer3Vni && !before.layer3Vni) return planLayer3Creation(vrfName, after.layer3Vni, evpnCommands);
  if (before.layer3Vni && !after.layer3Vni)
    return planLayer3Deletion(vrfName, before.layer3Vni, evpnCommands);
  return planMode(`vrf context ${vrfName}`, evpnCommands);
}

export const nxosVxlanPlanner: NxosPlanner<VxlanConfig> = {
  readConfig: async (reader) => parseVxlanConfig(await readFeatureConfig(reader, ['nv overlay'])),

  planChange({ endpoints, layer2Vnis, vrfs, context }, desiredConfig) {
    const desiredNve = desiredConfig.endpoints[NVE_NAME];
    const vrfChanges = listObjectChanges(vrfs, desiredConfig.vrfs);
    const vniCommands = [
      ...listObjectChanges(layer2Vnis, desiredConfig.layer2Vnis).flatMap(planLayer2Vni),
      ...vrfChanges.flatMap(planVrf),
    ];
    if (!desiredNve) return [...vniCommands, ...(endpoints[NVE_NAME] ? [`no ${NVE_MODE}`] : [])];

    const requiredFeatures = [
      'nv overlay',
      ...(vniCommands.length > 0 ? ['vn-segment-vlan-based'] : []),
      ...(vrfChanges.some(({ after }) => after?.layer3Vni) ? ['interface-vlan'] : []),
    ];
    return [
      ...planFeatures(context.enabledFeatures, requiredFeatures),
      ...planNve(endpoints[NVE_NAME] ?? NEW_NVE, desiredNve),
      ...vniCommands,
    ];
  },
};
