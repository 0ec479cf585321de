import type { MacEntry } from '../../model/layer2';
import type { AddressFamily, ArpEntry } from '../../model/layer3';
import { parseIpAddress } from '../../model/ipAddress';
import { hasErrorKind } from '../../model/switchError';
import type { SwitchReads } from '../SwitchDriver';
import type { NxapiClient } from './createNxapiClient';
import { requireArgument } from './nxapiRequests';
import { parseArpEntries } from './parsers/parseArpEntries';
import { parseMacEntries } from './parsers/parseMacEntries';
import { parseVlans } from './parsers/parseVlans';
import { parseVrfMembership } from './parsers/parseVrfs';

type MacFilter = NonNullable<Parameters<SwitchReads['getMacEntries']>[0]>;

function formatMacCommand({ macAddress, interfaceName, vlanId }: MacFilter): string {
  const words = ['show mac address-table'];
  if (macAddress) words.push('address', requireArgument(macAddress, 'macAddress'));
  if (interfaceName) words.push('interface', requireArgument(interfaceName, 'interfaceName'));
  if (vlanId) words.push('vlan', String(vlanId));
  return words.join(' ');
}

export async function readMacEntries(client: NxapiClient, filter: MacFilter = {}): Promise<MacEntry[]> {
  try {
    return parseMacEntries(await client.readBody(formatMacCommand(filter)));
  } catch (error) {
    if (!hasErrorKind(error, 'responseTooLarge') || filter.vlanId) throw error;
    const entriesPerVlan: MacEntry[][] = [];
    for (const { id } of parseVlans(await client.readBody('show vlan brief'))) {
      entriesPerVlan.push(await readMacEntries(client, { ...filter, vlanId: id }));
    }
    return entriesPerVlan.flat();
  }
}

function formatArpCommand(family: AddressFamily, vrfName: string, ipAddress?: string): string {
  const vrfClause = `vrf ${requireArgument(vrfName, 'vrfName')}`;
  if (family === 'ipv6') return `show ipv6 neighbor ${vrfClause}`;
  return `show ip arp ${ipAddress ? requireArgument(ipAddress, 'ipAddress') : 'detail'} ${vrfClause}`;
}

async function readArpTable(
  client: NxapiClient,
  family: AddressFamily,
  ipAddress?: string,
): Promise<ArpEntry[]> {
  try {
    const command = formatArpCommand(family, 'all', ipAddress);
    const [arpBody, membershipBody] = await client.readStructured([command, 'show vrf interface']);
    return parseArpEntries(arpBody, parseVrfMembership(membershipBody));
  } catch (error) {
    if (!hasErrorKind(error, 'responseTooLarge')) throw error;
    const vrfNameByInterface = parseVrfMembership(await client.readBody('show vrf interface'));
    const entriesPerVrf: ArpEntry[][] = [];
    for (const vrfName of new Set(vrfNameByInterface.values())) {
      entriesPerVrf.push(
        parseArpEntries(await client.readBody(formatArpCommand(family, vrfName, ipAddress))),
      );
    }
    return entriesPerVrf.flat();
  }
}

export async function readArpEntries(
  client: NxapiClient,
  family: AddressFamily,
  ipAddress?: string,
): Promise<ArpEntry[]> {
  const entries = await readArpTable(client, family, ipAddress);
  if (!ipAddress) return entries;
  const canonicalAddress = parseIpAddress(ipAddress);
  return entries.filter((entry) => parseIpAddress(entry.ipAddress) === canonicalAddress);
}
