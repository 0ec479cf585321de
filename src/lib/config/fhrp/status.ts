import {
  readEnum,
  readIpAddress,
  requireNumber,
  requireString,
} from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH } from '../../drivers/iosxe/paths';
import { readBodyTable } from '../../drivers/nxos/nxosValues';
import { getMember, readNumber, readRows, readString, type ReplyObject } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { abbreviateInterfaceName, expandInterfaceName } from '../../model/interfaceName';
import type { AddressFamily } from '../../model/layer3';
import type { Platform } from '../../model/platform';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import { readFeatureBodies } from '../shared/nxos/features';
import { type FhrpProtocol, formatGroupName, type GroupIdentity } from './schema';

export type FhrpRole = 'active' | 'standby' | 'listening' | 'down';

export interface FhrpGroupStatus extends GroupIdentity {
  family: AddressFamily;
  role: FhrpRole | null;
  virtualAddress: string | null;
  /** After tracking has lowered it. */
  priority: number | null;
  activeAddress: string | null;
  /** HSRP only. */
  standbyAddress: string | null;
}

const ROLES: Record<string, FhrpRole> = {
  active: 'active',
  master: 'active',
  standby: 'standby',
  backup: 'standby',
  learn: 'listening',
  listen: 'listening',
  speak: 'listening',
  init: 'down',
  initial: 'down',
  disabled: 'down',
};

/** The five replies hold the same facts under different names. */
function parseGroupStatus(row: ReplyObject, protocol: FhrpProtocol, platform: Platform): FhrpGroupStatus {
  const virtualAddress = readIpAddress(
    row.sh_vip ?? row.sh_vip_v6 ?? row.sh_vip_addr ?? row.vip ?? row['virtual-ip'],
  );
  const familyText = readString(row.sh_group_type ?? row.af ?? row['addr-type']);
  // `Active`, `INIT (Interface Down)` or `proto-state-master`.
  const stateText = readString(row.sh_group_state ?? row.state ?? row['vrrp-state']);
  const stateName = stateText?.toLowerCase().replace(/^\w+-state-|[ (].*/g, '');
  return {
    protocol,
    interfaceName: expandInterfaceName(
      requireString(row.sh_if_index ?? row.intf ?? row['if-name'], 'The interface of a group'),
      platform,
    ),
    groupId: requireNumber(
      row.sh_group_num ?? row.sh_group_id ?? row.id ?? row['group-id'],
      'The number of a group',
    ),
    family: familyText?.includes('6') || virtualAddress?.includes(':') ? 'ipv6' : 'ipv4',
    role: readEnum(stateName, ROLES),
    virtualAddress,
    priority: readNumber(row.sh_prio ?? row.sh_priority ?? row.priority),
    activeAddress: readIpAddress(
      row.sh_active_router_addr ??
        row.sh_active_router_addr_v6 ??
        row.sh_master_router ??
        row.m_addr ??
        row['active-ip'] ??
        row['master-ip'],
    ),
    standbyAddress: readIpAddress(
      row.sh_standby_router_addr ?? row.sh_standby_router_addr_v6 ?? row['standby-ip'],
    ),
  };
}

const NXOS_TABLE_NAMES = { hsrp: 'grp_detail', vrrp: 'vrrp_group', vrrpv3: 'grp' };

export function parseNxosFhrpStatus(body: unknown, protocol: FhrpProtocol): FhrpGroupStatus[] {
  return readBodyTable(body, NXOS_TABLE_NAMES[protocol]).map((row) =>
    parseGroupStatus(row, protocol, 'nxos'),
  );
}

export function parseIosxeHsrpStatus(data: unknown): FhrpGroupStatus[] {
  return readRows(getMember(data, 'hsrp-group-info'), 'hsrp-group-info').map((row) =>
    parseGroupStatus(row, 'hsrp', 'iosxe'),
  );
}

export function parseIosxeVrrpStatus(data: unknown): FhrpGroupStatus[] {
  return readRows(getMember(data, 'vrrp-oper-state'), 'vrrp-oper-state').map((row) =>
    parseGroupStatus(row, row.version === 'vrrp-v2' ? 'vrrp' : 'vrrpv3', 'iosxe'),
  );
}

export async function readFhrpStatus(driver: SwitchDriver): Promise<FhrpGroupStatus[]> {
  if (driver.platform === 'nxos') {
    const [hsrp, vrrp, vrrpv3] = await readFeatureBodies(driver.configReader, [
      'show hsrp',
      'show vrrp detail',
      'show vrrpv3',
    ]);
    return [
      ...parseNxosFhrpStatus(hsrp, 'hsrp'),
      ...parseNxosFhrpStatus(vrrp, 'vrrp'),
      ...parseNxosFhrpStatus(vrrpv3, 'vrrpv3'),
    ];
  }
  const [hsrp, vrrp] = await Promise.all([
    driver.configReader.readNode(`${DATA_PATH}/Cisco-IOS-XE-hsrp-oper:hsrp-oper-data`),
    driver.configReader.readNode(`${DATA_PATH}/Cisco-IOS-XE-vrrp-oper:vrrp-oper-data`),
  ]);
  return [...parseIosxeHsrpStatus(hsrp), ...parseIosxeVrrpStatus(vrrp)];
}

/** A VRRP master receives no advertisements from backups, so only HSRP can report a missing peer. */
export function lacksStandby({ protocol, role, standbyAddress }: FhrpGroupStatus): boolean {
  return protocol === 'hsrp' && role === 'active' && standbyAddress === null;
}

export function listFhrpProblems(statuses: FhrpGroupStatus[]): AreaProblem[] {
  return statuses
    .filter((status) => status.role === 'down' || lacksStandby(status))
    .map((status) => {
      const problem = status.role === 'down' ? 'down' : 'noStandby';
      const names = {
        groupName: formatGroupName(status),
        interfaceName: abbreviateInterfaceName(status.interfaceName),
      };
      return createProblem('warning', `routingAreas.fhrp.problems.${problem}`, names);
    });
}
