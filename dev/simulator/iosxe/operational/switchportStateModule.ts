import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import type { Switchport } from '../state/interfaceConfig';
import { listInterfaces, type InterfaceState } from '../state/interfaceStates';
import { listVlans, type Vlan } from '../state/vlans';

const MODE_NAMES: Record<Switchport['mode'], { adminMode: string; operMode: string }> = {
  access: { adminMode: 'admin-stat-acc', operMode: 'oper-stat-acc' },
  dynamic: { adminMode: 'admin-dyn-auto', operMode: 'oper-stat-acc' },
  trunk: { adminMode: 'admin-trunk', operMode: 'oper-trunk' },
  privateVlanHost: { adminMode: 'admin-pvlan-host', operMode: 'oper-pvlan-host' },
  privateVlanPromiscuous: { adminMode: 'admin-pvlan-prom', operMode: 'oper-pvlan-prom' },
};

function createPortDetails(
  port: InterfaceState,
  switchport: Switchport,
  vlans: Map<number, Vlan>,
): JsonObject {
  const { mode, accessVlanId, nativeVlanId, voiceVlanId, allowedVlans } = switchport;
  const getVlanName = (vlanId: number) => vlans.get(vlanId)?.name ?? '';
  const getVlanActivity = (vlanId: number) => (vlans.get(vlanId)?.isActive ? 'active' : 'inactive');
  return {
    'oper-mode': port.isUp ? MODE_NAMES[mode].operMode : 'oper-down',
    'agport-if-name': port.channelGroupId ? `Port-channel${port.channelGroupId}` : '',
    'access-mode-id': accessVlanId,
    'access-mode-name': getVlanName(accessVlanId),
    'access-state': `acc-${getVlanActivity(accessVlanId)}`,
    'trunk-nat-mode-id': nativeVlanId,
    'trunk-nat-mode-name': getVlanName(nativeVlanId),
    'trunk-nat-state': `trunk-nat-${getVlanActivity(nativeVlanId)}`,
    'voice-id': voiceVlanId,
    'voice-name': voiceVlanId && getVlanName(voiceVlanId),
    'voice-state': voiceVlanId ? `voice-${getVlanActivity(voiceVlanId)}` : 'voice-none',
    'trunk-vlan': allowedVlans
      .split(',')
      .filter(Boolean)
      .map((range) => {
        const [startId, endId = startId] = range.split('-').map(Number);
        return { 'start-id': startId, 'end-id': endId };
      }),
    'pruning-vlan': [{ 'start-id': 2, 'end-id': 1001 }],
  };
}

function createSwitchportData(state: DeviceState): JsonObject | undefined {
  const vlans = new Map(listVlans(state.config).map((vlan) => [vlan.id, vlan]));
  return includeSince(state.definition, '17.14', {
    'switchport-info': listInterfaces(state).flatMap((port) => {
      if (!port.switchport) return [];
      return {
        'if-name': port.name,
        enabled: [null],
        'admin-mode': MODE_NAMES[port.switchport.mode].adminMode,
        'hardware-present': [null],
        'port-details': createPortDetails(port, port.switchport, vlans),
      };
    }),
  });
}

export const switchportStateModule: DeviceModule = {
  operationalData: { 'Cisco-IOS-XE-switchport-oper:switchport-oper-data': createSwitchportData },
};
