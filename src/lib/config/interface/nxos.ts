import type { CliCommand } from '../../drivers/operation';
import { getInterfaceKind } from '../../model/interfaceName';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { ALL_VLANS } from '../../model/vlanList';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { planFeatures } from '../shared/nxos/features';
import { planLines, planMode } from '../shared/nxos/planning';
import { subtractVlans } from './allowedVlans';
import { createInterfaceConfig } from './editableFields';
import { FIELD_KEYWORDS, type KeywordField } from './formatConfig';
import { readNxosInterfaces } from './nxosReading';
import {
  changesLayer,
  DEFAULT_SETTINGS,
  type InterfaceConfig,
  type InterfaceSettings,
  STANDARD_MTU,
} from './schema';

function planFields(
  before: InterfaceSettings,
  after: InterfaceSettings,
  fields: KeywordField[],
): CliCommand[] {
  return fields
    .filter((field) => before[field] !== after[field])
    .map((field) => {
      const keywords = FIELD_KEYWORDS[field];
      if (after[field] !== DEFAULT_SETTINGS[field]) return `${keywords} ${after[field]}`;
      // Cisco's own cisco_node_utils removes the port type by its value.
      return field === 'portType' ? `no ${keywords} ${before.portType}` : `no ${keywords}`;
    });
}

/** A bare list would replace the VLANs that the trunk has. */
function planAllowedVlans(before: string, after: string): CliCommand[] {
  const keywords = FIELD_KEYWORDS.allowedVlans;
  if (before === after) return [];
  if (after === ALL_VLANS) return [`${keywords} all`];
  if (after === '') return [`${keywords} none`];
  const lists = { add: subtractVlans(after, before), remove: subtractVlans(before, after) };
  return Object.entries(lists).flatMap(([action, vlans]) => (vlans ? `${keywords} ${action} ${vlans}` : []));
}

/** VLANs precede the mode, so that the port never forwards in a VLAN that was not chosen. */
function planSwitching(before: InterfaceSettings, after: InterfaceSettings): CliCommand[] {
  return [
    ...(before.mode === 'routed' ? ['switchport'] : []),
    ...planFields(before, after, ['accessVlanId', 'voiceVlanId', 'nativeVlanId']),
    ...planAllowedVlans(before.allowedVlans, after.allowedVlans),
    ...(before.mode === after.mode ? [] : [`switchport mode ${after.mode}`]),
    ...planFields(before, after, ['portType', 'bpduGuard']),
  ];
}

function planAddresses(
  before: InterfaceSettings,
  after: InterfaceSettings,
  addressTexts: Record<string, string>,
): CliCommand[] {
  // A change of VRF erases every address.
  const current = before.vrfName === after.vrfName ? before : DEFAULT_SETTINGS;
  const getOptions = (prefix: string | null) =>
    addressTexts[prefix ?? '']?.replace(/^\S+( secondary)?/, '') ?? '';
  const formatSecondary = (prefix: string) => `ip address ${prefix} secondary${getOptions(prefix)}`;
  const formatIpv6 = (prefix: string) => `ipv6 address ${prefix}${getOptions(prefix)}`;
  const primaryCommand = after.ipv4Address
    ? `ip address ${after.ipv4Address}${getOptions(before.ipv4Address)}`
    : `no ip address ${before.ipv4Address}`;
  const secondaryCommands = planLines(
    current.secondaryAddresses.map(formatSecondary),
    after.secondaryAddresses.map(formatSecondary),
  );
  // A secondary address cannot exist without a primary one.
  return [
    ...secondaryCommands.filter((command) => command.startsWith('no ')),
    ...(current.ipv4Address === after.ipv4Address ? [] : [primaryCommand]),
    ...secondaryCommands.filter((command) => !command.startsWith('no ')),
    ...planLines(current.ipv6Addresses.map(formatIpv6), after.ipv6Addresses.map(formatIpv6)),
  ];
}

function planRouting(
  before: InterfaceSettings,
  after: InterfaceSettings,
  addressTexts: Record<string, string>,
): CliCommand[] {
  const vrfCommand =
    after.vrfName === DEFAULT_VRF_NAME ? `no vrf member ${before.vrfName}` : `vrf member ${after.vrfName}`;
  return [
    ...planFields(before, after, ['portType', 'bpduGuard']),
    ...(before.mode === 'routed' ? [] : ['no switchport']),
    ...(before.vrfName === after.vrfName ? [] : [vrfCommand]),
    ...planAddresses(before, after, addressTexts),
  ];
}

function planInterface(
  change: ObjectChange<InterfaceSettings>,
  { details }: InterfaceConfig['context'],
): CliCommand[] {
  const { key: name, before = DEFAULT_SETTINGS, after } = change;
  if (!after) return [`no interface ${name}`];
  // The default state depends on the model and the layer, so it is stated whenever a default would apply.
  const setsState = !change.before || changesLayer(before, after) || before.adminState !== after.adminState;
  return planMode(`interface ${name}`, [
    ...planFields(before, after, ['description']),
    ...(after.mode === 'routed'
      ? planRouting(before, after, details[name]?.addressTexts ?? {})
      : planSwitching(before, after)),
    // A fixed duplex needs a fixed speed.
    ...planFields(before, after, after.speed === 'auto' ? ['duplex', 'speed'] : ['speed', 'duplex']),
    // A change of layer can reset the MTU.
    ...planFields(changesLayer(before, after) && after.mtu ? DEFAULT_SETTINGS : before, after, ['mtu']),
    ...(setsState ? [after.adminState === 'shutdown' ? 'shutdown' : 'no shutdown'] : []),
  ]);
}

export const nxosInterfacePlanner: NxosPlanner<InterfaceConfig> = {
  async readConfig(reader) {
    const { interfaces, enabledFeatures } = await readNxosInterfaces(reader);
    return createInterfaceConfig(interfaces, {
      poePortNames: [],
      speedsMbps: [100, 1000, 10_000, 25_000, 40_000, 100_000],
      isSpeedChannelWide: true,
      voiceVlanEnablesEdge: false,
      minMtu: 576,
      defaultMtu: STANDARD_MTU,
      enabledFeatures,
      legacyVrfNames: [],
    });
  },

  planChange({ interfaces, context }, desiredConfig) {
    const changes = listObjectChanges(interfaces, desiredConfig.interfaces);
    const createsSvi = changes.some(({ key, before }) => !before && getInterfaceKind(key) === 'svi');
    return [
      ...planFeatures(context.enabledFeatures, createsSvi ? ['interface-vlan'] : []),
      ...changes.flatMap((change) => planInterface(change, context)),
    ];
  },
};
