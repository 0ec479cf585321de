import type { Vlan } from '../../../model/layer2';
import { sortNaturally } from '../../../model/naturalSort';
import { readRows, readString } from '../../replyValues';
import { requireInterfaceName, requireNumber } from './leafValues';

export function parseVlans(vlans: unknown): Vlan[] {
  return readRows(vlans, 'vlan').map((vlan) => {
    // The model has two member lists. Captured switches fill only `vlan-interfaces`.
    const members = [
      ...readRows(vlan['vlan-interfaces'], 'vlan-interfaces'),
      ...readRows(vlan.ports, 'ports'),
    ];
    const interfaceNames = members.map((member) => requireInterfaceName(member.interface, 'vlan member'));
    return {
      id: requireNumber(vlan.id, 'vlan/id'),
      name: readString(vlan.name),
      state: vlan.status === 'suspend' ? 'suspended' : 'active',
      interfaceNames: sortNaturally([...new Set(interfaceNames)]),
    };
  });
}
