import isEqual from 'fast-deep-equal';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact } from '../impactText';
import type { ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { listVrfAddresses } from '../shared/liveState';
import type { VpcDomain, VpcMember } from './schema';

export function removesPeerLink({ before, after }: ObjectChange<VpcDomain>): boolean {
  return Boolean(before?.peerLinkName) && before?.peerLinkName !== after?.peerLinkName;
}

/** Addresses and the priority differ between peers, and the peer link's number may. */
function isSymmetricEdit(before: VpcDomain, after: VpcDomain): boolean {
  const { hasPeerGateway, hasAutoRecovery } = after;
  return isEqual({ ...before, hasPeerGateway, hasAutoRecovery }, after);
}

function assessPeerDomain({ before, after }: ObjectChange<VpcDomain>): Impact[] {
  if (before && after) {
    if (isSymmetricEdit(before, after)) return [createVpcPeerImpact()];
    const { rolePriority, keepalive } = after;
    if (isEqual({ ...before, rolePriority, keepalive }, after)) return [];
  }
  return [createImpact('warning', 'fabricAreas.impact.ownPeerChange')];
}

function assessKeepaliveSource({ keepalive }: VpcDomain, { ipInterfaces }: LiveState): Impact[] {
  if (!keepalive?.source || !ipInterfaces) return [];
  const { source, vrfName } = keepalive;
  const isLocalAddress = listVrfAddresses(ipInterfaces, vrfName).some(
    (prefix) => prefix.split('/')[0] === source,
  );
  return isLocalAddress
    ? []
    : [createImpact('danger', 'fabricAreas.vpc.impact.foreignSource', { source, vrfName })];
}

function isKnownDown(interfaceName: string, { interfaces }: LiveState): boolean {
  return interfaces?.some(({ name, status }) => name === interfaceName && status !== 'up') ?? false;
}

/** `vpc peer-link` turns on Bridge Assurance, which blocks the channel until its other end runs it too. */
function assessFirstPeerLink({ before, after }: ObjectChange<VpcDomain>, liveState: LiveState): Impact[] {
  const name = after?.peerLinkName;
  if (!name || before?.peerLinkName || isKnownDown(name, liveState)) return [];
  return [
    createImpact('danger', 'fabricAreas.vpc.impact.firstPeerLink', {
      channelName: abbreviateInterfaceName(name),
    }),
  ];
}

/** While the peer link is down, only the keepalive stops the secondary switch from becoming primary. */
function assessKeepaliveLoss({ vpcStatus }: LiveState): Impact {
  return vpcStatus?.isKeepaliveUp && !vpcStatus.isPeerUp
    ? createImpact('danger', 'fabricAreas.vpc.impact.dualActive')
    : createImpact('warning', 'fabricAreas.vpc.impact.keepalive');
}

export function assessDomainChange(change: ObjectChange<VpcDomain>, liveState: LiveState): Impact[] {
  const { before, after } = change;
  const impacts = assessFirstPeerLink(change, liveState);
  if (removesPeerLink(change)) impacts.push(createImpact('danger', 'fabricAreas.vpc.impact.peerLink'));
  if (after && !isEqual(before?.keepalive, after.keepalive)) {
    impacts.push(...assessKeepaliveSource(after, liveState));
    if (before?.keepalive) impacts.push(assessKeepaliveLoss(liveState));
  }
  if (before?.hasPeerGateway === false && after?.hasPeerGateway)
    impacts.push(createImpact('warning', 'fabricAreas.vpc.impact.peerGateway'));
  if (before && after && before.rolePriority !== after.rolePriority)
    impacts.push(createImpact('info', 'fabricAreas.vpc.impact.rolePriority'));
  return [...impacts, ...assessPeerDomain(change)];
}

/** Peers may number a vPC's port-channels differently, unless they follow the convention of using its number. */
function assessPeerMember({ key: vpcId, before, after }: ObjectChange<VpcMember>): Impact {
  const isConventional = [before, after].every(
    (member) => !member || member.interfaceName === `port-channel${vpcId}`,
  );
  return isConventional ? createVpcPeerImpact() : createImpact('warning', 'fabricAreas.impact.ownPeerChange');
}

export function assessMemberChange(change: ObjectChange<VpcMember>, liveState: LiveState): Impact[] {
  const { before, after } = change;
  const impacts: Impact[] = [];
  if (before && !isKnownDown(before.interfaceName, liveState)) {
    const channelName = abbreviateInterfaceName(before.interfaceName);
    impacts.push(createImpact('warning', 'fabricAreas.vpc.impact.memberLeaves', { channelName }));
  }
  if (after && !isKnownDown(after.interfaceName, liveState)) {
    const channelName = abbreviateInterfaceName(after.interfaceName);
    impacts.push(createImpact('danger', 'fabricAreas.vpc.impact.memberJoins', { channelName }));
  }
  return [...impacts, assessPeerMember(change)];
}
