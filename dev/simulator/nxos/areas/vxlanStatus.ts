import { splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { getValue, listChildren, matchChildren, type ConfigNode } from '../engine/configTree';
import type { ShowCommand } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { isVlanActive, readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';

interface NveState {
  root: ConfigNode;
  node: ConfigNode;
  isUp: boolean;
  sourceAddresses: string[];
}

export function findVlanId(root: ConfigNode, vni: string): string | undefined {
  return matchChildren(root, /^vlan (\d+)$/).find(({ node }) => getValue(node, 'vn-segment') === vni)
    ?.values[0];
}

function readNveState(state: NxosState): NveState | null {
  const ports = readInterfaceStates(state);
  const nve = ports.find(({ type }) => type === 'nve');
  if (!nve) return null;
  const source = ports.find(({ name, isUp }) => isUp && name === getValue(nve.node, 'source-interface'));
  const sourceAddresses = source?.addresses.map((prefix) => splitIpPrefix(prefix).address) ?? [];
  return {
    root: state.config,
    node: nve.node,
    isUp: nve.isUp && sourceAddresses.length > 0,
    sourceAddresses,
  };
}

function listInterfaceRows({ node, isUp, sourceAddresses }: NveState): object[] {
  return [
    {
      'if-state': isUp ? 'Up' : 'Down',
      'host-reach-mode': node.children.has('host-reachability protocol bgp') ? 'Control-Plane' : 'Data-Plane',
      'source-if': getValue(node, 'source-interface'),
      'primary-ip': sourceAddresses[0] ?? '0.0.0.0',
      'secondary-ip': sourceAddresses[1] ?? '0.0.0.0',
    },
  ];
}

/** No protocol runs, so only static peers appear. */
function listPeerRows({ node, isUp }: NveState): object[] {
  const addresses = listChildren(node)
    .flatMap((member) =>
      matchChildren(member.children.get('ingress-replication protocol static'), /^peer-ip (\S+)$/),
    )
    .map(({ values: [address] }) => address);
  return [...new Set(addresses)].map((address) => ({
    'peer-ip': address,
    'peer-state': isUp ? 'Up' : 'Down',
    'learn-type': 'DP',
    'router-mac': 'n/a',
  }));
}

function listVniRows({ root, node, isUp }: NveState): object[] {
  return matchChildren(node, /^member vni (\d+)( associate-vrf)?$/).map(
    ({ values: [vni, layer3Keyword] }) => {
      const vlanId = findVlanId(root, vni);
      const vrf = matchChildren(root, /^vrf context (\S+)$/).find(
        (block) => getValue(block.node, 'vni') === vni,
      );
      return {
        vni: Number(vni),
        'vni-state': isUp && isVlanActive(root, Number(vlanId)) ? 'Up' : 'Down',
        type: layer3Keyword ? `L3 [${vrf?.values[0] ?? '--'}]` : `L2 [${vlanId ?? 'UC'}]`,
      };
    },
  );
}

function createNveCommand(
  subject: string,
  tableName: string,
  listRows: (nve: NveState) => object[],
): ShowCommand {
  return {
    pattern: new RegExp(`^show nve ${subject}$`),
    feature: 'nv overlay',
    getJson({ state }) {
      const nve = readNveState(state);
      return (
        nve &&
        createTable(
          tableName,
          listRows(nve).map((row) => ({ 'if-name': 'nve1', ...row })),
        )
      );
    },
  };
}

export const nveShowCommands = [
  createNveCommand('interface', 'nve_if', listInterfaceRows),
  createNveCommand('peers', 'nve_peers', listPeerRows),
  createNveCommand('vni', 'nve_vni', listVniRows),
];
