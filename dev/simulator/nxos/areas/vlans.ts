import { formatVlanList, parseVlanList } from '../../../../src/lib/model/vlanList';
import { CliError, INVALID_RANGE, refuseIf } from '../engine/cliError';
import { getValue, matchChildren, type ConfigNode } from '../engine/configTree';
import type { NxosModule, RuleContext } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { isVlanMember, readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';

const FIRST_RESERVED_VLAN_ID = 3968;
const MAX_NAME_LENGTH = 32;

export function requireVlanList(text: string): number[] {
  const vlanIds = parseVlanList(text);
  if (!vlanIds) throw new CliError(INVALID_RANGE);
  return vlanIds;
}

export function refuseReservedVlans(vlanIds: number[]): void {
  refuseIf(
    vlanIds.some((vlanId) => vlanId >= FIRST_RESERVED_VLAN_ID),
    "invalid vlan (reserved value) at '^' marker.",
  );
}

export function listVlanIds(root: ConfigNode): number[] {
  return matchChildren(root, /^vlan (\d+)$/).map(({ node }) => getVlanId(node));
}

function getVlanId({ text }: ConfigNode): number {
  return Number(text.slice('vlan '.length));
}

function formatDefaultName(vlanId: number): string {
  return vlanId === 1 ? 'default' : `VLAN${String(vlanId).padStart(4, '0')}`;
}

export function getVlanName(root: ConfigNode, vlanId: number): string {
  const node = root.children.get(`vlan ${vlanId}`);
  return node ? (getValue(node, 'name') ?? formatDefaultName(vlanId)) : 'Vlan not created';
}

function refuseDefaultVlanEdit({ parent, line, isNegated }: RuleContext): void {
  const isEdit = !isNegated && line !== 'state active';
  refuseIf(isEdit && getVlanId(parent) === 1, 'ERROR: Default VLAN cannot be modified');
}

function listVlanRows(state: NxosState): object[] {
  const ports = readInterfaceStates(state);
  // A switch lists port-channels first, and lists their members too.
  const orderedPorts = ['port-channel', 'Ethernet'].flatMap((type) =>
    ports.filter((port) => port.type === type),
  );
  return listVlanIds(state.config).map((vlanId) => {
    const node = state.config.children.get(`vlan ${vlanId}`);
    const memberNames = orderedPorts.filter((port) => isVlanMember(port, vlanId)).map(({ name }) => name);
    return {
      'vlanshowbr-vlanid': vlanId,
      'vlanshowbr-vlanid-utf': vlanId,
      'vlanshowbr-vlanname': getVlanName(state.config, vlanId),
      'vlanshowbr-vlanstate': getValue(node, 'state') ?? 'active',
      'vlanshowbr-shutstate': node?.children.has('shutdown') ? 'shutdown' : 'noshutdown',
      'vlanshowplist-ifidx': memberNames.join(',') || undefined,
    };
  });
}

export const vlansModule: NxosModule = {
  section: 'vlans',
  features: [{ name: 'vtp' }],
  rules: [
    {
      mode: 'config',
      pattern: /^vlan ([\d,-]+)$/,
      subMode: 'vlan',
      isHiddenWhenEmpty: true,
      formatSummary: (nodes) => `vlan ${formatVlanList(nodes.map(getVlanId))}`,
      normalize({ isNegated, values: [vlanList] }) {
        const vlanIds = requireVlanList(vlanList);
        refuseReservedVlans(vlanIds);
        refuseIf(isNegated && vlanIds.includes(1), 'ERROR: Default VLAN cannot be deleted');
        return vlanIds.map((vlanId) => `vlan ${vlanId}`);
      },
    },
    {
      mode: 'vlan',
      pattern: /^name (\S+)$/,
      key: 'name',
      order: 10,
      validate: refuseDefaultVlanEdit,
      apply({ state, parent, line, isNegated, storeLine, values: [name] }) {
        if (isNegated || name === formatDefaultName(getVlanId(parent))) {
          parent.children.delete('name');
          return;
        }
        const isDuplicate = Array.from(state.config.children.values()).some(
          (node) => node !== parent && node.rule === parent.rule && getValue(node, 'name') === name,
        );
        refuseIf(isDuplicate, 'ERROR: VLAN with the same name exists');
        // A switch discards a longer name without an error.
        if (name.length <= MAX_NAME_LENGTH) storeLine(line);
      },
    },
    {
      mode: 'vlan',
      pattern: /^state (active|suspend)$/,
      key: 'state',
      defaultLine: 'state active',
      validate: refuseDefaultVlanEdit,
    },
    { mode: 'vlan', pattern: /^shutdown$/, validate: refuseDefaultVlanEdit },
    {
      mode: 'config',
      pattern: /^vtp mode (server|client|transparent|off)$/,
      key: 'vtp mode',
      feature: 'vtp',
      order: 10,
    },
    { mode: 'config', pattern: /^vtp domain (\S{1,32})$/, key: 'vtp domain', feature: 'vtp', order: 10 },
  ],
  showCommands: [
    {
      pattern: /^show vlan brief$/,
      getJson: ({ state }) => createTable('vlanbriefxbrief', listVlanRows(state)),
    },
    {
      pattern: /^show vlan$/,
      getJson: ({ state }) => ({
        ...createTable('vlanbrief', listVlanRows(state)),
        ...createTable(
          'mtuinfo',
          listVlanIds(state.config).map((vlanId) => ({
            'vlanshowinfo-vlanid': vlanId,
            'vlanshowinfo-media-type': 'enet',
            'vlanshowinfo-vlanmode': 'ce-vlan',
          })),
        ),
      }),
    },
    {
      pattern: /^show vtp status$/,
      feature: 'vtp',
      getJson: ({ state: { config } }) => ({
        version: 2,
        num_current_vlans: listVlanIds(config).length,
        oper_mode: (getValue(config, 'vtp mode') ?? 'transparent').replace(/^./, (letter) =>
          letter.toUpperCase(),
        ),
        domain_name: getValue(config, 'vtp domain'),
      }),
    },
  ],
  createInitialConfig: ({ vlans }) => [
    'vlan 1',
    ...vlans.filter(({ id }) => id !== 1).flatMap(({ id, name }) => [`vlan ${id}`, `name ${name}`]),
  ],
};
