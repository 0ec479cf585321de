import { abbreviateInterfaceName, getInterfaceKind } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import type { FhrpConfig, FhrpGroup } from './schema';

export function stopsGateway({ before, after }: ObjectChange<FhrpGroup>): boolean {
  if (!before?.virtualAddress || before.isShutdown) return false;
  return !after || after.isShutdown || after.virtualAddress !== before.virtualAddress;
}

function affectsElection({ before, after }: ObjectChange<FhrpGroup>): boolean {
  if (!before || !after) return false;
  return before.priority !== after.priority || (after.isPreemptEnabled && !before.isPreemptEnabled);
}

/** The interfaces whose existing HSRP groups restart under another version. */
export function listRestartedInterfaceNames(
  { groups, hsrpVersions }: FhrpConfig,
  desiredConfig: FhrpConfig,
): string[] {
  const hsrpGroups = Object.values(groups).filter(({ protocol }) => protocol === 'hsrp');
  return listObjectChanges(hsrpVersions, desiredConfig.hsrpVersions)
    .map(({ key }) => key)
    .filter((name) => hsrpGroups.some(({ interfaceName }) => interfaceName === name));
}

export function assessVersionChange(interfaceName: string): Impact {
  return createImpact('danger', 'routingAreas.fhrp.impact.version', {
    interfaceName: abbreviateInterfaceName(interfaceName),
  });
}

export function assessStoppedGateway(change: ObjectChange<FhrpGroup>): Impact[] {
  if (!stopsGateway(change)) return [];
  return [
    createImpact('danger', 'routingAreas.fhrp.impact.stopped', {
      address: change.before?.virtualAddress ?? '',
    }),
  ];
}

/** A VRRP version 2 router discards advertisements whose interval differs from its own (RFC 3768, section 7.1). */
export function assessVrrpInterval({ before, after }: ObjectChange<FhrpGroup>): Impact[] {
  const changesInterval =
    before?.protocol === 'vrrp' && after && after.helloIntervalMs !== before.helloIntervalMs;
  return changesInterval ? [createImpact('danger', 'routingAreas.fhrp.impact.vrrpInterval')] : [];
}

/** Priorities are meant to differ between the peers, and every other setting to match. */
export function assessPeer(change: ObjectChange<FhrpGroup>, { vpcStatus }: LiveState): Impact {
  if (affectsElection(change)) {
    return createImpact('warning', 'routingAreas.fhrp.impact.election');
  }
  const interfaceName = (change.after ?? change.before)?.interfaceName ?? '';
  return {
    ...createImpact('warning', 'routingAreas.fhrp.impact.peer'),
    needsVpcPeerChange: vpcStatus !== null && getInterfaceKind(interfaceName) === 'svi',
  };
}
