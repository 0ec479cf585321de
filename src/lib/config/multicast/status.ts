import {
  readIpAddress,
  readVrfName,
  requireInterfaceName,
  requireString,
} from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH } from '../../drivers/iosxe/paths';
import { readBodyTable, readKeyword, readTable } from '../../drivers/nxos/nxosValues';
import { getMember, readNumber, readRows, readString, requireObject } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { abbreviateInterfaceName, expandInterfaceName } from '../../model/interfaceName';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import { readFeatureBodies } from '../shared/nxos/features';

export const PIM_STATE_PATH = `${DATA_PATH}/Cisco-IOS-XE-pim-oper:pim-oper-data`;

export interface PimInterfaceStatus {
  interfaceName: string;
  /** null where the switch does not report it. */
  state: 'up' | 'down' | 'disabled' | null;
  neighbourCount: number | null;
  designatedRouter: string | null;
}

export interface RendezvousPointStatus {
  vrfName: string;
  address: string;
  /** Prefixes or access list names. */
  groups: string[];
  /** False for one learnt from a bootstrap router or Auto-RP. */
  isStatic: boolean;
}

export interface MulticastStatus {
  interfaces: PimInterfaceStatus[];
  rendezvousPoints: RendezvousPointStatus[];
}

function parseInterfaceState(statusText: string): PimInterfaceStatus['state'] {
  if (statusText === '') return null;
  if (statusText.includes('admin-down')) return 'disabled';
  return statusText.includes('protocol-up') ? 'up' : 'down';
}

export function parseNxosPimInterfaces(body: unknown): PimInterfaceStatus[] {
  return readBodyTable(body, 'vrf')
    .flatMap((vrf) => readTable(vrf, 'iod'))
    .map((row) => ({
      interfaceName: expandInterfaceName(requireString(row['if-name'], 'if-name'), 'nxos'),
      state: parseInterfaceState(readKeyword(row['if-status'])),
      neighbourCount: readNumber(row['nbr-cnt']),
      designatedRouter: readIpAddress(row['pim-dr-address']),
    }));
}

export function parseNxosRendezvousPoints(body: unknown): RendezvousPointStatus[] {
  return readBodyTable(body, 'vrf').flatMap((vrf) =>
    readTable(vrf, 'rp').map((row) => ({
      vrfName: readVrfName(vrf['out-context']),
      address: requireString(row['rp-addr'], 'rp-addr'),
      groups: readTable(row, 'grange').map(
        (range) => `${readString(range['grange-grp'])}/${readString(range['grange-masklen'])}`,
      ),
      isStatic: String(row.is_static_source) === 'true',
    })),
  );
}

export function parseIosxePimState(value: unknown): MulticastStatus {
  const data = requireObject(value ?? {}, 'pim-oper-data');
  const interfaces = readRows(data['pim-neighbor-entry'], 'pim-neighbor-entry')
    .filter(({ af }) => af === 'multicast-af-ipv4')
    .map((entry): PimInterfaceStatus => {
      const neighbours = readRows(entry['pim-neighbor-state'], 'pim-neighbor-state');
      return {
        interfaceName: requireInterfaceName(entry['if-name'], 'if-name'),
        state: neighbours.length > 0 ? 'up' : null,
        neighbourCount: neighbours.length,
        designatedRouter: readIpAddress(getMember(neighbours[0], 'state', 'pim-dr')),
      };
    });
  const rendezvousPoints = readRows(data['pim-rp-mapping-entry'], 'pim-rp-mapping-entry').flatMap((entry) =>
    readRows(entry['pim-rp-mapping-state'], 'pim-rp-mapping-state').flatMap(({ acl, state }) =>
      readRows(state, 'pim-rp-mapping-state/state').map((point) => ({
        vrfName: readVrfName(entry.vrf),
        address: requireString(point.rp, 'rp'),
        groups: [readString(acl) ?? []].flat(),
        isStatic: readKeyword(point['pim-per-rp-caps']).includes('pim-rp-static'),
      })),
    ),
  );
  return { interfaces, rendezvousPoints };
}

export async function readMulticastStatus(driver: SwitchDriver): Promise<MulticastStatus> {
  if (driver.platform === 'iosxe')
    return parseIosxePimState(await driver.configReader.readNode(PIM_STATE_PATH));
  const [interfaceBody, pointBody] = await readFeatureBodies(driver.configReader, [
    'show ip pim interface vrf all',
    'show ip pim rp vrf all',
  ]);
  return {
    interfaces: parseNxosPimInterfaces(interfaceBody),
    rendezvousPoints: parseNxosRendezvousPoints(pointBody),
  };
}

export function listMulticastProblems({ interfaces }: MulticastStatus): AreaProblem[] {
  return interfaces
    .filter(({ state }) => state === 'down')
    .map(({ interfaceName }) =>
      createProblem('warning', 'fabricAreas.multicast.problems.interfaceDown', {
        interfaceName: abbreviateInterfaceName(interfaceName),
      }),
    );
}
