import { splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { matchChildren } from '../engine/configTree';
import type { CommandRule, NxosModule, ShowCommand } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates, type InterfaceState } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { getVrfNode, selectVrfNames } from './vrfs';

const RENDEZVOUS_POINT_PATTERN =
  /^ip pim rp-address ([\d.]+)(?: group-list ([\d.]+)\/(\d+))?( bidir| override)?$/;
const VRF_RULE = { mode: ['config', 'vrf'], feature: 'pim' } satisfies Partial<CommandRule>;
const INTERFACE_RULE = {
  mode: 'interface',
  feature: 'pim',
  layer: 'routed',
  order: 70,
} satisfies Partial<CommandRule>;

/** A cabled router counts as a PIM neighbour, and this switch wins every election. */
function createInterfaceRow({
  name,
  isUp,
  isAdminUp,
  addresses: [prefix = '0.0.0.0'],
  link,
}: InterfaceState): object {
  const linkState = isUp ? 'up' : 'down';
  return {
    'if-name': name,
    'if-status': `protocol-${linkState}/link-${linkState}/admin-${isAdminUp ? 'up' : 'down'}`,
    'pim-dr-address': isUp ? splitIpPrefix(prefix).address : '0.0.0.0',
    'nbr-cnt': isUp && link?.neighbour?.kind === 'router' ? 1 : 0,
  };
}

function createInterfaceTable(state: NxosState, vrfName: string): object {
  const ports = readInterfaceStates(state).filter(
    (port) => port.vrfName === vrfName && port.node.children.has('ip pim sparse-mode'),
  );
  return { 'vrf-name': vrfName, ...createTable('iod', ports.map(createInterfaceRow)) };
}

function createRendezvousPointTable({ config }: NxosState, vrfName: string): object {
  const lines = matchChildren(getVrfNode(config, vrfName), RENDEZVOUS_POINT_PATTERN).map(
    ({ values }) => values,
  );
  const rows = [...new Set(lines.map(([address]) => address))].map((address) => ({
    'rp-addr': address,
    is_static_source: 'true',
    ...createTable(
      'grange',
      lines
        .filter(([lineAddress]) => lineAddress === address)
        .map(([, group, length]) => ({ 'grange-grp': group, 'grange-masklen': Number(length) })),
    ),
  }));
  return { 'out-context': vrfName, ...createTable('rp', rows) };
}

function createVrfCommand(
  subject: string,
  createRow: (state: NxosState, vrfName: string) => object,
): ShowCommand {
  return {
    pattern: new RegExp(`^show ip pim ${subject}(?: vrf (\\S+))?$`),
    feature: 'pim',
    getJson: ({ state, values: [argument] }) =>
      createTable(
        'vrf',
        selectVrfNames(state.config, argument).map((vrfName) => createRow(state, vrfName)),
      ),
  };
}

export const multicastModule: NxosModule = {
  section: 'multicast',
  features: [{ name: 'pim' }],
  rules: [
    {
      ...VRF_RULE,
      pattern: RENDEZVOUS_POINT_PATTERN,
      normalize: ({ values: [address, group, length, option] }) =>
        `ip pim rp-address ${address} group-list ${group || '224.0.0.0'}/${length || 4}${option}`,
    },
    { ...VRF_RULE, pattern: /^ip pim ssm range(?: none|(?: [\d.]+\/\d+){1,4})$/, key: 'ip pim ssm range' },
    { ...VRF_RULE, pattern: /^ip pim anycast-rp [\d.]+ [\d.]+$/ },
    { mode: 'config', pattern: /^ip igmp snooping$/, isOnByDefault: true },
    { ...INTERFACE_RULE, pattern: /^ip pim (?:sparse-mode|passive|border)$/ },
    {
      ...INTERFACE_RULE,
      pattern: /^ip pim dr-priority (\d+)$/,
      key: 'ip pim dr-priority',
      ranges: [[1, 4_294_967_295]],
      defaultLine: 'ip pim dr-priority 1',
    },
  ],
  showCommands: [
    createVrfCommand('interface', createInterfaceTable),
    createVrfCommand('rp', createRendezvousPointTable),
  ],
};
