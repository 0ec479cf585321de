import { parseVlans } from '../../drivers/iosxe/parsers/parseVlans';
import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { VLANS_PATH } from '../../drivers/iosxe/readPaths';
import type { RestconfWrite } from '../../drivers/operation';
import { getMember } from '../../drivers/replyValues';
import { captureReadResult } from '../../model/readResult';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indexVlanSettings, type VlanConfig, type VlanSettings, VTP_MODES, type VtpMode } from './schema';

const VLAN_CONTAINER_PATH = `${NATIVE_PATH}/vlan`;
const VLAN_LIST = 'Cisco-IOS-XE-vlan:vlan-list';
const VTP_MODE_PATH = `${NATIVE_PATH}/vtp/Cisco-IOS-XE-vtp:mode`;

/** Server is the default mode, and the switch omits defaults. */
export function parseVtpMode(modeNode: unknown): VtpMode {
  return VTP_MODES.find((mode) => getMember(modeNode, mode) !== undefined) ?? 'server';
}

function planVlan({ key: vlanId, before, after }: ObjectChange<VlanSettings>): RestconfWrite[] {
  const entryPath = `${VLAN_CONTAINER_PATH}/${VLAN_LIST}=${encodeKeys(vlanId)}`;
  if (!after) return [{ method: 'DELETE', path: entryPath }];

  const changedLeaves: { name?: string; state?: string } = {};
  if (after.name && after.name !== before?.name) changedLeaves.name = after.name;
  if (after.state !== (before?.state ?? 'active'))
    changedLeaves.state = after.state === 'active' ? 'active' : 'suspend';
  const body = { [VLAN_LIST]: [{ id: Number(vlanId), ...changedLeaves }] };
  // Unlike PUT, POST fails if another operator has just created the VLAN.
  if (!before) return [{ method: 'POST', path: VLAN_CONTAINER_PATH, body }];

  const writes: RestconfWrite[] = [];
  if (Object.keys(changedLeaves).length > 0) writes.push({ method: 'PATCH', path: entryPath, body });
  if (before.name && !after.name) writes.push({ method: 'DELETE', path: `${entryPath}/name` });
  return writes;
}

export const iosxeVlanPlanner: IosxePlanner<VlanConfig> = {
  async readConfig(reader) {
    // The operational list is the truth: in VTP server mode, VLANs are in vlan.dat and not in running-config.
    const [vlanRows, vtpResult] = await Promise.all([
      reader.readNode(VLANS_PATH),
      captureReadResult(async () => parseVtpMode(await reader.readNode(VTP_MODE_PATH))),
    ]);
    return {
      vlans: indexVlanSettings(parseVlans(vlanRows)),
      context: {
        vtpMode: vtpResult.data,
        allowsSpacesInName: true,
        reservedVlans: '',
        fixedVlans: '1,1002-1005',
        alwaysActiveVlans: '',
      },
    };
  },

  planChange(currentConfig, desiredConfig) {
    return listObjectChanges(currentConfig.vlans, desiredConfig.vlans).flatMap(planVlan);
  },
};
