import isEqual from 'fast-deep-equal';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact } from '../impactText';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import {
  AUTO_VALUE,
  type EvpnSettings,
  type Layer2Vni,
  listVniMappings,
  type NveSettings,
  type Replication,
  type TenantVrf,
  type VxlanConfig,
} from './schema';

export function listVxlanChanges(currentConfig: VxlanConfig, desiredConfig: VxlanConfig) {
  return {
    nveChanges: listObjectChanges(currentConfig.endpoints, desiredConfig.endpoints),
    layer2Changes: listObjectChanges(currentConfig.layer2Vnis, desiredConfig.layer2Vnis),
    vrfChanges: listObjectChanges(currentConfig.vrfs, desiredConfig.vrfs),
  };
}

function removesAny(before: string[], after: string[]): boolean {
  return before.some((value) => !after.includes(value));
}

/** An absent value is derived by the switch, so the first explicit one replaces a value too. */
function withdrawsRoutes(before: EvpnSettings, after: EvpnSettings): boolean {
  const replacesTargets = (name: 'importTargets' | 'exportTargets') =>
    before[name].length === 0
      ? after[name].length > 0 && !after[name].includes(AUTO_VALUE)
      : removesAny(before[name], after[name]);
  return (
    (before.routeDistinguisher ?? AUTO_VALUE) !== (after.routeDistinguisher ?? AUTO_VALUE) ||
    replacesTargets('importTargets') ||
    replacesTargets('exportTargets')
  );
}

function interruptsReplication(before: Replication | null, after: Replication | null): boolean {
  if (before?.type === 'static' && after?.type === 'static')
    return removesAny(before.peerAddresses, after.peerAddresses);
  return before !== null && !isEqual(before, after);
}

/** Every edit of an enabled NVE takes it down, at least briefly. */
export function interruptsNve({ before, after }: ObjectChange<NveSettings>): boolean {
  return !after || before?.isEnabled === true;
}

export function interruptsLayer2Vni({ before, after }: ObjectChange<Layer2Vni>): boolean {
  if (!before || !after) return !after;
  return (
    interruptsReplication(before.replication, after.replication) || withdrawsRoutes(before.evpn, after.evpn)
  );
}

export function interruptsVrf({ before, after }: ObjectChange<TenantVrf>): boolean {
  if (!before || !after) return false;
  if (before.layer3Vni) return !after.layer3Vni || withdrawsRoutes(before.evpn, after.evpn);
  return (
    before.evpn.routeDistinguisher !== null &&
    before.evpn.routeDistinguisher !== after.evpn.routeDistinguisher
  );
}

/** The VLAN that a new layer 3 VNI takes over. */
export function listNewLayer3VlanIds({ before, after }: ObjectChange<TenantVrf>): number[] {
  const vlanId = after?.layer3Vni?.vlanId;
  return vlanId && !before?.layer3Vni ? [vlanId] : [];
}

function assessLayer3Vlan(vlanId: number, { macEntries }: LiveState): Impact[] {
  const hasHosts = macEntries?.some((entry) => entry.vlanId === vlanId && entry.type === 'dynamic');
  return hasHosts ? [createImpact('danger', 'fabricAreas.vxlan.impact.vlanHasHosts', { vlanId })] : [];
}

function assessSource(
  { before, after }: ObjectChange<NveSettings>,
  { ipInterfaces, vpcStatus }: LiveState,
): Impact[] {
  const name = after?.sourceInterfaceName;
  if (!name || name === before?.sourceInterfaceName || !ipInterfaces) return [];
  const addressCount =
    ipInterfaces.find(({ interfaceName }) => interfaceName === name)?.ipv4Addresses.length ?? 0;
  const values = { interfaceName: abbreviateInterfaceName(name) };
  if (addressCount === 0)
    return [createImpact('warning', 'fabricAreas.vxlan.impact.noSourceAddress', values)];
  return vpcStatus && addressCount === 1
    ? [createImpact('warning', 'fabricAreas.vxlan.impact.noAnycastAddress', values)]
    : [];
}

/** An explicit route distinguisher identifies one switch, so it must not be copied to the peer. */
function setsOwnDistinguisher({ before, after }: ObjectChange<{ evpn: EvpnSettings }>): boolean {
  const distinguisher = after?.evpn.routeDistinguisher ?? AUTO_VALUE;
  return distinguisher !== AUTO_VALUE && distinguisher !== before?.evpn.routeDistinguisher;
}

export function assessVxlanChange(
  currentConfig: VxlanConfig,
  desiredConfig: VxlanConfig,
  liveState: LiveState,
): Impact[] {
  const { nveChanges, layer2Changes, vrfChanges } = listVxlanChanges(currentConfig, desiredConfig);
  const vniCount = listVniMappings(currentConfig).length;
  const impacts = [
    ...nveChanges.flatMap((change) => assessSource(change, liveState)),
    ...vrfChanges.flatMap(listNewLayer3VlanIds).flatMap((vlanId) => assessLayer3Vlan(vlanId, liveState)),
  ];
  if (vniCount > 0 && nveChanges.some(interruptsNve))
    impacts.push(createImpact('danger', 'fabricAreas.vxlan.impact.nveInterrupted', { vniCount }));

  for (const change of layer2Changes) {
    const { key: vni, before, after } = change;
    if (!after && before?.vlanId)
      impacts.push(
        createImpact('warning', 'fabricAreas.vxlan.impact.vlanIsolated', { vlanId: before.vlanId }),
      );
    else if (interruptsLayer2Vni(change))
      impacts.push(createImpact('warning', 'fabricAreas.vxlan.impact.vniInterrupted', { vni }));
    const isInstanceIdUsed = currentConfig.context.evpnInstances.some(
      ({ instanceId }) => instanceId === after?.vlanId,
    );
    if (after?.vlanId && !before?.vlanId && isInstanceIdUsed)
      impacts.push(
        createImpact('warning', 'fabricAreas.vxlan.impact.otherInstance', { vlanId: after.vlanId }),
      );
  }
  for (const change of vrfChanges) {
    const values = { vrfName: change.key };
    if (interruptsVrf(change))
      impacts.push(createImpact('warning', 'fabricAreas.vxlan.impact.routesWithdrawn', values));
    else if (!change.before?.layer3Vni)
      impacts.push(createImpact('info', 'fabricAreas.vxlan.impact.bgpUnchanged', values));
  }

  if (!liveState.vpcStatus) return impacts;
  const isSymmetric =
    nveChanges.length === 0 && ![...layer2Changes, ...vrfChanges].some(setsOwnDistinguisher);
  return [
    ...impacts,
    isSymmetric ? createVpcPeerImpact() : createImpact('warning', 'fabricAreas.impact.ownPeerChange'),
  ];
}
