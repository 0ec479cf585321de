import type { SwitchReads } from '../drivers/SwitchDriver';
import type { FleetSwitch } from '../fleet/runFleetOperation';
import { getInterfaceKind, parseInterfaceName } from '../model/interfaceName';
import { getAddressFamily } from '../model/ipAddress';
import type { VpcStatus } from '../model/layer2';
import { captureReadResult } from '../model/readResult';
import { hasErrorKind } from '../model/switchError';
import { findByInterfaceName } from '../ports/portRelations';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import { classifyPort, listUplinkPeers } from './classifyPort';
import type { ArpObservation, PortObservation } from './observations';
import { buildPortDetails, readOptionalRows, readPortChannels, selectPortNeighbours } from './portReads';

/** What a MAC table shows in place of a port. */
const INTERNAL_PORT_PATTERN = /^(sup[-_]|cpu|router|switch|vlan)/i;
const PEER_LINK_PATTERN = /peer-link/i;
const TUNNEL_PATTERN = /^(nve|tunnel)/i;

type PortLocation = Pick<PortObservation, 'profile' | 'interfaceName' | 'macAddress' | 'vlanId'>;

async function readVpcStatus(driver: SwitchReads): Promise<VpcStatus | null> {
  return (await captureReadResult(() => driver.getVpcStatus())).data;
}

async function readVpcKey(driver: SwitchReads, interfaceName: string): Promise<string | undefined> {
  const vpcStatus = getInterfaceKind(interfaceName) === 'portChannel' ? await readVpcStatus(driver) : null;
  const vpc = findByInterfaceName(vpcStatus?.vpcs, interfaceName);
  return vpc && `${vpcStatus?.domainId}/${vpc.id}`;
}

/** LLDP is read only where CDP shows no switch, because that read is slow and a risk on IOS-XE. */
async function readLinkPartners(
  driver: SwitchReads,
  interfaceName: string,
  profiles: readonly SwitchProfile[],
) {
  const [cdpNeighbours, portChannels] = await Promise.all([
    readOptionalRows(() => driver.getNeighbours('cdp')),
    readPortChannels(driver, [interfaceName]),
  ]);
  const neighbours = selectPortNeighbours(cdpNeighbours, portChannels, interfaceName);
  const cdpPeers = listUplinkPeers(neighbours, profiles);
  if (cdpPeers.length > 0) return { neighbours, portChannels, peers: cdpPeers };

  const lldpNeighbours = await readOptionalRows(() => driver.getNeighbours('lldp'));
  neighbours.push(...selectPortNeighbours(lldpNeighbours, portChannels, interfaceName));
  return { neighbours, portChannels, peers: listUplinkPeers(neighbours, profiles) };
}

/** Most switches see the address on an uplink, so the larger tables are read only once that is ruled out. */
async function observePort(
  driver: SwitchReads,
  location: PortLocation,
  profiles: readonly SwitchProfile[],
): Promise<PortObservation> {
  const { interfaceName } = location;
  const { neighbours, portChannels, peers } = await readLinkPartners(driver, interfaceName, profiles);
  if (peers.length > 0) return { ...location, role: { type: 'uplink', peers } };

  const [macEntries, switchports, interfaces, vlans, vpcKey] = await Promise.all([
    readOptionalRows(() => driver.getMacEntries({ interfaceName })),
    readOptionalRows(() => driver.getSwitchports()),
    readOptionalRows(() => driver.getInterfaces()),
    readOptionalRows(() => driver.getVlans()),
    readVpcKey(driver, interfaceName),
  ]);
  const evidence = {
    neighbours,
    isAccessPort: findByInterfaceName(switchports, interfaceName)?.mode === 'access',
    macAddressCount: new Set(macEntries.map(({ macAddress }) => macAddress)).size || null,
  };
  const details = buildPortDetails(interfaceName, { interfaces, vlans, portChannels });
  return { ...location, role: classifyPort(evidence, profiles), details, vpcKey };
}

async function observeMacEntry(
  driver: SwitchReads,
  location: PortLocation,
  profiles: readonly SwitchProfile[],
): Promise<PortObservation | null> {
  const { interfaceName } = location;
  if (INTERNAL_PORT_PATTERN.test(interfaceName)) return { ...location, role: { type: 'internal' } };
  if (TUNNEL_PATTERN.test(interfaceName)) return { ...location, role: { type: 'uplink', peers: [] } };
  if (PEER_LINK_PATTERN.test(interfaceName)) {
    const peerLinkName = (await readVpcStatus(driver))?.peerLinkName ?? interfaceName;
    const { peers } = await readLinkPartners(driver, peerLinkName, profiles);
    return { ...location, interfaceName: peerLinkName, role: { type: 'uplink', peers } };
  }
  // Any other label, such as `Drop`, names no port.
  return parseInterfaceName(interfaceName) && observePort(driver, location, profiles);
}

/** Returns one observation per VLAN in which the switch has the address. A null `vlanId` searches every VLAN. */
export async function observeMacAddress(
  { profile, driver }: FleetSwitch,
  { macAddress, vlanId }: { macAddress: string; vlanId: number | null },
  profiles: readonly SwitchProfile[],
): Promise<PortObservation[]> {
  const entries = await driver.getMacEntries({ macAddress, vlanId: vlanId ?? undefined });
  const observations: PortObservation[] = [];
  // A gateway's address is on one trunk in hundreds of VLANs, so each port is examined once.
  for (const interfaceName of new Set(entries.flatMap((entry) => entry.interfaceName ?? []))) {
    const observation = await observeMacEntry(
      driver,
      { profile, interfaceName, macAddress, vlanId },
      profiles,
    );
    if (!observation) continue;
    const portEntries = entries.filter((entry) => entry.interfaceName === interfaceName);
    observations.push(...portEntries.map((entry) => ({ ...observation, vlanId: entry.vlanId })));
  }
  return observations;
}

export async function observeIpAddress(
  { profile, driver }: FleetSwitch,
  ipAddress: string,
): Promise<ArpObservation[]> {
  const entries = await driver
    .getArpEntries(getAddressFamily(ipAddress), { ipAddress })
    .catch((error: unknown) => {
      // A switch without IPv6 has no neighbour table.
      if (hasErrorKind(error, 'featureDisabled', 'unsupported')) return [];
      throw error;
    });
  return entries.flatMap(({ macAddress, interfaceName, vrfName }) => {
    if (!macAddress) return [];
    const parsedName = parseInterfaceName(interfaceName ?? '');
    const vlanId = parsedName?.type.kind === 'svi' ? Number(parsedName.number) : null;
    return { profile, ipAddress, macAddress, interfaceName, vrfName, vlanId };
  });
}

/** A routed port has no MAC table entries, so its ARP entry locates the address. null for any other entry. */
export async function observeRoutedPort(
  driver: SwitchReads,
  { profile, macAddress, interfaceName: arpInterfaceName }: ArpObservation,
  profiles: readonly SwitchProfile[],
): Promise<PortObservation | null> {
  const [interfaceName = ''] = (arpInterfaceName ?? '').split('.');
  if (!['physical', 'portChannel'].includes(getInterfaceKind(interfaceName))) return null;

  const location = { profile, interfaceName, macAddress, vlanId: null };
  const interfaces = await readOptionalRows(() => driver.getInterfaces());
  // IOS-XE lists its own addresses in the ARP table.
  if (interfaces.some((port) => port.macAddress === macAddress))
    return { ...location, role: { type: 'internal' } };

  const { neighbours, portChannels } = await readLinkPartners(driver, interfaceName, profiles);
  const role = classifyPort({ neighbours, isAccessPort: false, macAddressCount: null }, profiles);
  return {
    ...location,
    role,
    details: buildPortDetails(interfaceName, { interfaces, vlans: [], portChannels }),
  };
}

/** NX-OS has no ARP entry for its own addresses, but the one at which a switch is saved is known without asking. */
export function observeSavedAddress(
  ipAddress: string,
  profiles: readonly SwitchProfile[],
): PortObservation[] {
  return profiles
    .filter(({ host }) => host === ipAddress)
    .map((profile) => ({
      profile,
      interfaceName: '',
      macAddress: null,
      vlanId: null,
      role: { type: 'internal' },
    }));
}
