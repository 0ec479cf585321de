import {
  readIpAddress,
  readMacAddress,
  requireNumber,
  requireString,
} from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH } from '../../drivers/iosxe/paths';
import { isReleaseAtLeast } from '../../drivers/iosxe/release';
import { readBodyTable, readIsUp } from '../../drivers/nxos/nxosValues';
import { readNumber, readRows, readString } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import { readFeatureBodies } from '../shared/nxos/features';

export const NVE_STATE_PATH = `${DATA_PATH}/Cisco-IOS-XE-nve-oper:nve-oper-data/nve-oper`;
const MAX_LISTED_COUNT = 5;

export interface NvePeer {
  address: string;
  isUp: boolean;
  routerMacAddress: string | null;
}

export interface VniStatus {
  vni: number;
  isUp: boolean;
  /** Set on a layer 2 VNI that has one. */
  vlanId: number | null;
  /** Set on a layer 3 VNI. */
  vrfName: string | null;
}

export interface VxlanStatus {
  nve: { isUp: boolean; sourceAddress: string | null; anycastAddress: string | null } | null;
  peers: NvePeer[];
  vnis: VniStatus[];
}

export function parseNxosNve(body: unknown): VxlanStatus['nve'] {
  const [row] = readBodyTable(body, 'nve_if');
  if (!row) return null;
  return {
    isUp: readIsUp(row['if-state']) === true,
    sourceAddress: readIpAddress(row['primary-ip']),
    anycastAddress: readIpAddress(row['secondary-ip']),
  };
}

export function parseNxosPeers(body: unknown): NvePeer[] {
  return readBodyTable(body, 'nve_peers').map((row) => ({
    address: requireString(row['peer-ip'] ?? row['peer-ipv6'], 'peer-ip'),
    isUp: readIsUp(row['peer-state']) === true,
    routerMacAddress: readMacAddress(row['router-mac']),
  }));
}

export function parseNxosVnis(body: unknown): VniStatus[] {
  return readBodyTable(body, 'nve_vni').map((row) => {
    // `L2 [30]` names the VLAN and `L3 [blue]` the VRF.
    const [, layer, owner = null] = /^(L[23]) \[(.+)\]$/.exec(readString(row.type) ?? '') ?? [];
    return {
      vni: requireNumber(row.vni, 'vni'),
      isUp: readIsUp(row['vni-state']) === true,
      vlanId: layer === 'L2' ? readNumber(owner) : null,
      vrfName: layer === 'L3' ? owner : null,
    };
  });
}

export function parseIosxeNveState(value: unknown): VxlanStatus {
  const [nve] = readRows(value, 'nve-oper');
  if (!nve) return { nve: null, peers: [], vnis: [] };
  return {
    nve: {
      isUp: nve['oper-state'] === 'nve-state-up',
      sourceAddress: readIpAddress(nve['src-ipv4-address']),
      anycastAddress: null,
    },
    peers: readRows(nve['nve-peer-oper'], 'nve-peer-oper').map((peer) => ({
      address: requireString(peer['peer-addr'], 'peer-addr'),
      isUp: peer['peer-state'] === 'nve-peer-add-complete',
      routerMacAddress: readMacAddress(peer.rmac),
    })),
    vnis: readRows(nve['nve-vni-oper'], 'nve-vni-oper').map((row) => {
      const isLayer3 = row['vni-type'] === 'nve-vni-type-l3';
      return {
        vni: requireNumber(row['vni-id'], 'vni-id'),
        isUp: row['vni-oper-state'] === 'nve-vni-state-up',
        vlanId: isLayer3 ? null : readNumber(row['vlan-id']) || null,
        vrfName: isLayer3 ? readString(row['nve-vni-vrf']) : null,
      };
    }),
  };
}

/** Returns null where the release has no model for the NVE's state. */
export async function readVxlanStatus(driver: SwitchDriver): Promise<VxlanStatus | null> {
  if (driver.platform === 'iosxe') {
    const [value, release] = await Promise.all([
      driver.configReader.readNode(NVE_STATE_PATH),
      driver.configReader.getRelease(),
    ]);
    return value === null && !isReleaseAtLeast(release, 17, 15) ? null : parseIosxeNveState(value);
  }
  const [nveBody, peerBody, vniBody] = await readFeatureBodies(driver.configReader, [
    'show nve interface',
    'show nve peers',
    'show nve vni',
  ]);
  return { nve: parseNxosNve(nveBody), peers: parseNxosPeers(peerBody), vnis: parseNxosVnis(vniBody) };
}

function formatSample(values: (string | number)[]): string {
  return values.slice(0, MAX_LISTED_COUNT).join(', ') + (values.length > MAX_LISTED_COUNT ? ', …' : '');
}

export function listVxlanProblems({ nve, peers, vnis }: VxlanStatus): AreaProblem[] {
  if (!nve || vnis.length === 0) return [];
  if (!nve.isUp) return [createProblem('critical', 'fabricAreas.vxlan.problems.nveDown')];

  const downVnis = vnis.filter(({ isUp }) => !isUp).map(({ vni }) => vni);
  const downAddresses = peers.filter(({ isUp }) => !isUp).map(({ address }) => address);
  const problems: AreaProblem[] = [];
  if (downAddresses.length > 0) {
    problems.push(
      createProblem('critical', 'fabricAreas.vxlan.problems.peersDown', {
        count: downAddresses.length,
        addresses: formatSample(downAddresses),
      }),
    );
  }
  if (downVnis.length > 0) {
    problems.push(
      createProblem('warning', 'fabricAreas.vxlan.problems.vnisDown', {
        count: downVnis.length,
        vnis: formatSample(downVnis),
      }),
    );
  }
  return problems;
}
