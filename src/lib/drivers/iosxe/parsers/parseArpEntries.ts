import { expandInterfaceName } from '../../../model/interfaceName';
import type { ArpEntry } from '../../../model/layer3';
import { readRows, readString } from '../../replyValues';
import {
  isInternalVrf,
  readElapsedSeconds,
  readIpAddress,
  readMacAddress,
  readVrfName,
  requireInterfaceName,
  requireString,
} from './leafValues';

export function parseArpEntries(vrfs: unknown, switchTime: number | null): ArpEntry[] {
  return readRows(vrfs, 'arp-vrf').flatMap((vrf) => {
    const vrfName = readVrfName(vrf.vrf);
    if (isInternalVrf(vrfName)) return [];
    // From 17.6 both lists hold the same entries.
    return readRows(vrf['arp-entry'] ?? vrf['arp-oper'], 'arp-entry').map((entry) => {
      const interfaceName = readString(entry.interface);
      return {
        ipAddress: requireString(entry.address, 'arp-entry/address'),
        macAddress: entry.mode === 'ios-arp-mode-incomplete' ? null : readMacAddress(entry.hardware),
        interfaceName: interfaceName && expandInterfaceName(interfaceName, 'iosxe'),
        vrfName,
        ageSeconds: entry.mode === 'ios-arp-mode-dynamic' ? readElapsedSeconds(entry.time, switchTime) : null,
      };
    });
  });
}

export function parseIpv6Neighbours(neighbours: unknown): ArpEntry[] {
  return readRows(neighbours, 'nd6-info').map((neighbour) => ({
    ipAddress: readIpAddress(neighbour.ip) ?? requireString(neighbour.ip, 'nd6-info/ip'),
    macAddress: neighbour.state === 'ipv6-nd-incomplete' ? null : readMacAddress(neighbour['mac-address']),
    interfaceName: requireInterfaceName(neighbour['if-name'], 'nd6-info/if-name'),
    vrfName: readVrfName(neighbour['vrf-name']),
    ageSeconds: null,
  }));
}
