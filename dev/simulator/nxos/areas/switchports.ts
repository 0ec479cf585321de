import { ALL_VLANS, formatVlanList } from '../../../../src/lib/model/vlanList';
import type { InterfaceDefinition } from '../../SwitchDefinition';
import { getValue, removeDescendants } from '../engine/configTree';
import { isShutdown, isSwitched } from '../engine/interfaceNodes';
import type { ApplyContext, CommandRule, NxosModule, RuleContext } from '../engine/NxosModule';
import { createTable } from '../formatting';
import type { InterfaceState } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { selectInterfaces } from './interfaceStatus';
import { getVlanName, refuseReservedVlans, requireVlanList } from './vlans';

const ALLOWED_VLANS_KEY = 'switchport trunk allowed vlan';

/** Spread into each `switchport …` rule. */
export const SWITCHPORT_RULE = {
  mode: 'interface',
  layer: 'switched',
  isChannelWide: true,
  order: 10,
} satisfies Partial<CommandRule>;

function changeLayer({ parent, isNegated, storeLine, runCommand }: ApplyContext): void {
  if (isSwitched(parent) !== isNegated) return;
  const wasShutdown = isShutdown(parent);
  removeDescendants(parent, ({ rule }) => rule?.layer === (isNegated ? 'switched' : 'routed'));
  if (isNegated) storeLine('no switchport');
  else parent.children.delete('switchport');
  // The default administrative state differs between the layers.
  runCommand(wasShutdown ? 'shutdown' : 'no shutdown');
}

function expandVlans(vlanList: string): number[] {
  return vlanList === 'none' ? [] : requireVlanList(vlanList === 'all' ? ALL_VLANS : vlanList);
}

function normalizeAllowedVlans({ parent, values: [operator, vlanList] }: RuleContext): string {
  const typedIds = new Set(expandVlans(vlanList));
  const baseIds = operator
    ? expandVlans(operator === 'except' ? 'all' : (getValue(parent, ALLOWED_VLANS_KEY) ?? 'all'))
    : [];
  const isRemoval = operator === 'remove' || operator === 'except';
  const vlanIds = isRemoval ? baseIds.filter((vlanId) => !typedIds.has(vlanId)) : [...baseIds, ...typedIds];
  return `${ALLOWED_VLANS_KEY} ${formatVlanList(vlanIds) || 'none'}`;
}

function createSwitchportRow({ config }: NxosState, port: InterfaceState): object {
  if (port.mode === 'routed') return { interface: port.name, switchport: 'Disabled' };
  const voiceVlanId = getValue(port.node, 'switchport voice vlan');
  return {
    interface: port.name,
    switchport: 'Enabled',
    switchport_monitor: port.node.children.has('switchport monitor') ? 'Enabled' : 'Not enabled',
    oper_mode: port.mode,
    access_vlan: port.accessVlanId,
    access_vlan_name: getVlanName(config, port.accessVlanId),
    native_vlan: port.nativeVlanId,
    native_vlan_name: getVlanName(config, port.nativeVlanId),
    trunk_vlans: port.allowedVlans,
    voice_vlan: voiceVlanId,
    voice_vlan_name: voiceVlanId ? getVlanName(config, Number(voiceVlanId)) : 'none',
  };
}

function listInitialCommands({ name, switchport }: InterfaceDefinition): string[] {
  if (!switchport) return [];
  const settings =
    switchport.mode === 'access'
      ? { 'access vlan': switchport.vlanId, 'voice vlan': switchport.voiceVlanId }
      : {
          mode: 'trunk',
          'trunk native vlan': switchport.nativeVlanId,
          'trunk allowed vlan': switchport.allowedVlans,
        };
  const commands = Object.entries(settings).flatMap(([setting, value]) =>
    value ? `switchport ${setting} ${value}` : [],
  );
  return [`interface ${name}`, ...commands];
}

export const switchportsModule: NxosModule = {
  rules: [
    {
      mode: 'interface',
      interfaceTypes: ['Ethernet', 'port-channel'],
      pattern: /^switchport$/,
      key: 'switchport',
      isChannelWide: true,
      order: 5,
      apply: changeLayer,
    },
    {
      ...SWITCHPORT_RULE,
      pattern: /^switchport mode (access|trunk)$/,
      key: 'switchport mode',
      defaultLine: 'switchport mode access',
      order: 9,
    },
    {
      ...SWITCHPORT_RULE,
      pattern: /^switchport access vlan (\d+)$/,
      key: 'switchport access vlan',
      defaultLine: 'switchport access vlan 1',
      validate: ({ values: [vlanId] }) => refuseReservedVlans(requireVlanList(vlanId)),
    },
    {
      ...SWITCHPORT_RULE,
      pattern: /^switchport voice vlan (\d+)$/,
      key: 'switchport voice vlan',
      ranges: [[1, 4094]],
    },
    {
      ...SWITCHPORT_RULE,
      pattern: /^switchport trunk native vlan (\d+)$/,
      key: 'switchport trunk native vlan',
      ranges: [[1, 4094]],
      defaultLine: 'switchport trunk native vlan 1',
    },
    {
      ...SWITCHPORT_RULE,
      pattern: /^switchport trunk allowed vlan (?:(add|remove|except) )?([\d,-]+|all|none)$/,
      key: ALLOWED_VLANS_KEY,
      defaultLine: `${ALLOWED_VLANS_KEY} ${ALL_VLANS}`,
      normalize: normalizeAllowedVlans,
    },
  ],
  showCommands: [
    {
      pattern: /^show interface(?: (.+))? switchport$/,
      getJson({ state, values: [name] }) {
        const ports = selectInterfaces(state, name).filter(
          ({ node }) => node.rule?.declaredType?.isSwitchable,
        );
        return createTable(
          'interface',
          ports.map((port) => createSwitchportRow(state, port)),
        );
      },
    },
  ],
  createInitialConfig: ({ interfaces }) => interfaces.flatMap(listInitialCommands),
};
