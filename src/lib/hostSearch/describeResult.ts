import { joinDetails } from '../format/joinDetails';
import { formatSpeed } from '../format/numbers';
import { t } from '../i18n/i18n';
import { abbreviateInterfaceName } from '../model/interfaceName';
import { getAddressFamily } from '../model/ipAddress';
import type { Neighbour } from '../model/layer2';
import { DEFAULT_VRF_NAME } from '../model/layer3';
import type { HostResult } from './HostResult';
import type { ArpObservation, PortObservation, UplinkPeer } from './observations';
import type { HostSearch } from './searchHost';

interface ResultDescription {
  title: string;
  /** null where the result is a switch, not one of its ports. */
  portName: string | null;
  subtitle: string;
  /** What is uncertain, and what to do next. */
  note: string | null;
}

export interface PathStep {
  type: 'arp' | PortObservation['role']['type'];
  title: string;
  detail: string;
}

function getNeighbourLabels({ deviceName, protocol }: Neighbour) {
  return { name: deviceName, protocol: protocol.toUpperCase() };
}

function describeRole({ role }: PortObservation, nextPeer?: UplinkPeer): string {
  if (role.type === 'uplink') {
    const peer = nextPeer ?? role.peers[0];
    return peer ? t('find.trace.uplinkTo', getNeighbourLabels(peer.neighbour)) : t('find.trace.uplink');
  }
  if (role.type !== 'edge') return t(`find.trace.${role.type}`);

  const { neighbour } = role;
  if (!neighbour) return t('find.trace.onlyAddress');
  const deviceType = (['phone', 'accessPoint'] as const).find((type) =>
    neighbour.capabilities.includes(type),
  );
  return t(`find.trace.${deviceType ?? 'device'}`, getNeighbourLabels(neighbour));
}

function describeVlan({ vlanId, details }: PortObservation): string | null {
  if (vlanId === null) return null;
  const vlanName = details?.vlans.find(({ id }) => id === vlanId)?.name;
  return [t('find.vlan', { vlanId }), vlanName].filter(Boolean).join(' ');
}

export function describePort(observation: PortObservation): string {
  const { description, status, speedMbps, memberNames = [] } = observation.details ?? {};
  const neighbourName = observation.matchingNeighbour?.deviceName;
  return joinDetails(
    description,
    neighbourName !== description && neighbourName,
    describeVlan(observation),
    status === 'up'
      ? speedMbps != null && formatSpeed(speedMbps)
      : status && t(`find.portStatuses.${status}`),
    memberNames.length > 0 &&
      t('find.members', { names: memberNames.map(abbreviateInterfaceName).join(', ') }),
  );
}

function explainUnconfirmedPort({ role }: PortObservation): string {
  if (role.type !== 'unconfirmed') return t('find.notes.conflict');
  const count = role.macAddressCount ?? 0;
  return count > 1 ? t('find.notes.sharedPort', { count }) : t('find.notes.unknownPort');
}

function explainIncompletePath(nextPeer: UplinkPeer | undefined, { progress }: HostSearch): string {
  if (!nextPeer) return t('find.notes.unknownPeer');
  if (!nextPeer.profile) return t('find.notes.unsavedPeer');
  const hasFailed = progress.failures.some(({ profile }) => profile === nextPeer.profile);
  return hasFailed ? t('find.notes.unsearchedPeer') : t('find.notes.peerWithoutEntry');
}

export function describeResult(
  { kind, observation, nextPeer }: HostResult,
  search: HostSearch,
): ResultDescription {
  const { name } = observation.profile;
  if (kind === 'switchAddress')
    return { title: name, portName: null, subtitle: joinDetails(observation.macAddress), note: null };

  if (kind === 'incompletePath') {
    const { neighbour, profile } = nextPeer ?? {};
    return {
      title: neighbour
        ? t('find.behind', { name: profile?.name ?? neighbour.deviceName })
        : t('find.beyond', { name }),
      portName: null,
      subtitle: joinDetails(neighbour?.managementAddress, neighbour?.description, describeVlan(observation)),
      note: explainIncompletePath(nextPeer, search),
    };
  }

  return {
    title: name,
    portName: abbreviateInterfaceName(observation.interfaceName),
    subtitle: describePort(observation),
    note: kind === 'unconfirmed' ? explainUnconfirmedPort(observation) : null,
  };
}

function describeArpStep({
  profile,
  ipAddress,
  macAddress,
  interfaceName,
  vrfName,
}: ArpObservation): PathStep {
  return {
    type: 'arp',
    title: joinDetails(
      profile.name,
      t(`find.trace.${getAddressFamily(ipAddress)}`),
      vrfName !== null && vrfName !== DEFAULT_VRF_NAME && t('find.vrf', { vrfName }),
    ),
    detail: interfaceName
      ? t('find.trace.arpEntry', { macAddress, interfaceName: abbreviateInterfaceName(interfaceName) })
      : macAddress,
  };
}

function describePortStep(observation: PortObservation, nextPeer?: UplinkPeer): PathStep {
  const { profile, interfaceName, role } = observation;
  return {
    type: role.type,
    title: joinDetails(profile.name, role.type !== 'internal' && abbreviateInterfaceName(interfaceName)),
    detail: describeRole(observation, nextPeer),
  };
}

/** Empty for a text query. */
export function listPathSteps({ path, observation, nextPeer }: HostResult): PathStep[] {
  if (!path) return [];
  return [
    ...(path.arp ? [describeArpStep(path.arp)] : []),
    ...path.hops.map(({ uplink, peer }) => describePortStep(uplink, peer)),
    describePortStep(observation, nextPeer),
  ];
}
