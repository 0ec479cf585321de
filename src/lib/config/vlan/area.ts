import { t } from '../../i18n/i18n';
import { formatVlanList, isVlanInList } from '../../model/vlanList';
import type { ConfigArea } from '../ConfigArea';
import { createVpcPeerImpact } from '../impactText';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import {
  assessActivePorts,
  assessReservedId,
  assessRoutedInterface,
  assessVtpPropagation,
} from './impactRules';
import { iosxeVlanPlanner } from './iosxe';
import { nxosVlanPlanner } from './nxos';
import type { VlanConfig, VlanSettings } from './schema';

const UNDELETABLE_VLANS = '1,1002-1005';
const STATE_LINES = { active: [], suspended: ['  state suspend'], shutdown: ['  shutdown'] };

function getVlanId({ key }: ObjectChange<VlanSettings>): number {
  return Number(key);
}

function stopsForwarding({ before, after }: ObjectChange<VlanSettings>): boolean {
  return !after || (before?.state === 'active' && after.state !== 'active');
}

export const vlanArea: ConfigArea<VlanConfig> = {
  id: 'vlan',
  nxos: nxosVlanPlanner,
  iosxe: iosxeVlanPlanner,

  formatConfig({ vlans }) {
    return Object.entries(vlans).flatMap(([vlanId, { name, state }]) => [
      `vlan ${vlanId}`,
      ...(name ? [`  name ${name}`] : []),
      ...STATE_LINES[state],
    ]);
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.vlans, desiredConfig.vlans);
    const objectName = t('vlans.objectName', { vlanId: formatVlanList(changes.map(getVlanId)) });
    const stoppedVlanIds = changes.filter(stopsForwarding).map(getVlanId);
    return {
      title: formatChangeTitle(changes, objectName),
      objectName,
      isDestructive: stoppedVlanIds.length > 0,
      scope: { vlanIds: stoppedVlanIds },
    };
  },

  findRefusal({ vlans, context }, desiredConfig) {
    if (context.vtpMode === 'client') return t('vlans.refusal.vtpClient');
    for (const change of listObjectChanges(vlans, desiredConfig.vlans)) {
      const vlanId = getVlanId(change);
      if (!change.after && isVlanInList(vlanId, UNDELETABLE_VLANS))
        return t('vlans.refusal.undeletable', { vlanId });
      if (isVlanInList(vlanId, context.fixedVlans)) return t('vlans.refusal.fixed', { vlanId });
      if (change.after && change.after.state !== 'active' && isVlanInList(vlanId, context.alwaysActiveVlans))
        return t('vlans.refusal.alwaysActive', { vlanList: context.alwaysActiveVlans });
    }
    return null;
  },

  assessImpact({ vlans, context }, desiredConfig, liveState) {
    const changes = listObjectChanges(vlans, desiredConfig.vlans);
    const stoppedVlanIds = changes.filter(stopsForwarding).map(getVlanId);
    const createdVlanIds = changes.filter(({ before }) => !before).map(getVlanId);
    const isRenameOnly = changes.every(({ before, after }) => before?.state === after?.state);
    return [
      ...stoppedVlanIds.flatMap((vlanId) => assessActivePorts(vlanId, liveState)),
      ...stoppedVlanIds.flatMap((vlanId) => assessRoutedInterface(vlanId, liveState)),
      ...createdVlanIds.flatMap((vlanId) => assessReservedId(vlanId, context)),
      ...assessVtpPropagation(context),
      ...(liveState.vpcStatus && !isRenameOnly ? [createVpcPeerImpact()] : []),
    ];
  },
};
