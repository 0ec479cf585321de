import { isFixedVni, type Replication, type VxlanConfig } from '../../lib/config/vxlan/schema';
import type { NvePeer, VniStatus } from '../../lib/config/vxlan/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';
import { sortNaturally } from '../../lib/model/naturalSort';

export interface VxlanRow {
  title: string;
  detail: string | null;
  isUp?: boolean;
  /** Set on a VNI that a form can edit. `vrfName` makes it a layer 3 VNI. */
  editTarget?: { vni: number; vrfName: string | null };
}

function describeOwner(vlanId: number | null, vrfName: string | null): string {
  if (vrfName) return joinDetails(t('configure.vrfName', { vrfName }), t('fabricAreas.vxlan.layer3'));
  return vlanId ? t('vlans.objectName', { vlanId }) : t('fabricAreas.vxlan.noVlan');
}

function describeReplication(replication: Replication | null): string {
  if (!replication) return t('fabricAreas.vxlan.notMember');
  return replication.type === 'multicast'
    ? replication.group
    : t(`fabricAreas.vxlan.replicationTypes.${replication.type}`);
}

/** Joins both sources, because an account may not read the configuration and a release may report no state. */
export function listVniRows(config: VxlanConfig | undefined, statuses: VniStatus[]): VxlanRow[] {
  const rows = new Map<number, VxlanRow>(
    statuses.map(({ vni, vlanId, vrfName, isUp }) => [
      vni,
      { title: String(vni), detail: describeOwner(vlanId, vrfName), isUp },
    ]),
  );

  function addConfiguredRow(
    vni: number,
    vlanId: number | null,
    vrfName: string | null,
    replicationText?: string,
  ): void {
    const isEditable = config && !isFixedVni(vni, config);
    rows.set(vni, {
      title: String(vni),
      detail: joinDetails(describeOwner(vlanId, vrfName), isEditable && replicationText),
      isUp: rows.get(vni)?.isUp,
      editTarget: isEditable ? { vni, vrfName } : undefined,
    });
  }

  for (const [vni, { vlanId, replication }] of Object.entries(config?.layer2Vnis ?? {}))
    addConfiguredRow(Number(vni), vlanId, null, describeReplication(replication));
  for (const [vrfName, { layer3Vni }] of Object.entries(config?.vrfs ?? {}))
    if (layer3Vni) addConfiguredRow(layer3Vni.vni, null, vrfName);
  return sortNaturally([...rows.values()], ({ title }) => title);
}

export function listPeerRows(peers: NvePeer[]): VxlanRow[] {
  return sortNaturally(peers, ({ address }) => address).map(({ address, isUp, routerMacAddress }) => ({
    title: address,
    detail: routerMacAddress && t('fabricAreas.vxlan.routerMac', { macAddress: routerMacAddress }),
    isUp,
  }));
}
