import type { Option } from '../../../components/option';
import { usePortChannels } from '../../../hooks/usePortChannels';
import { useSwitchports } from '../../../hooks/useSwitchports';
import type { ConfigChangeRequest } from '../../../lib/changes/ChangeRequest';
import { createInterfaceRequest } from '../../../lib/changes/createInterfaceRequest';
import { addVlans } from '../../../lib/config/interface/allowedVlans';
import { formatVlanList, parseVlanList } from '../../../lib/model/vlanList';
import { findByInterfaceName, findChannelMembership } from '../../../lib/ports/portRelations';
import { useVlanOptions } from '../../configure/pickerOptions';

export interface VlanShortcut {
  type: 'changeVlan' | 'addVlan';
  /** The port-channel, for one of its members. */
  targetName: string;
  options: Option<number>[];
  currentVlanId: number | null;
  createRequest: (vlanId: number) => ConfigChangeRequest;
}

/** The VLAN edit that needs no form: moving an access port, or adding a VLAN that a trunk lacks. */
export function useVlanShortcut(interfaceName: string): VlanShortcut | null {
  const vlanOptions = useVlanOptions();
  const targetName =
    findChannelMembership(usePortChannels().data ?? [], interfaceName)?.channelName ?? interfaceName;
  const switchport = findByInterfaceName(useSwitchports().data, targetName);

  if (switchport?.mode === 'access') {
    const currentVlanId = switchport.accessVlanId ?? 1;
    return {
      type: 'changeVlan',
      targetName,
      options: vlanOptions,
      currentVlanId,
      createRequest: (accessVlanId) =>
        createInterfaceRequest(targetName, { accessVlanId: currentVlanId }, { accessVlanId }),
    };
  }
  if (switchport?.mode !== 'trunk' || switchport.allowedVlans === null) return null;

  const allowedIds = new Set(parseVlanList(switchport.allowedVlans));
  const options = vlanOptions.filter(({ value }) => !allowedIds.has(value));
  if (options.length === 0) return null;
  return {
    type: 'addVlan',
    targetName,
    options,
    currentVlanId: null,
    createRequest(vlanId) {
      const allowedVlans = formatVlanList([...allowedIds]);
      const after = { allowedVlans: addVlans(allowedVlans, String(vlanId)) };
      return createInterfaceRequest(targetName, { allowedVlans }, after);
    },
  };
}
