import { parseVlanList } from '../../../../src/lib/model/vlanList';
import { getEntries, getNumber, getText, hasNode } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { VLAN_LIST_PATH } from '../state/vlans';

/** The VLAN and switchport modules declare the nodes. */
export const privateVlanModule: DeviceModule = {
  validateChange({ config }) {
    const vlans = getEntries(config, VLAN_LIST_PATH).filter((vlan) => hasNode(vlan, 'private-vlan'));
    const allowsPrivateVlans =
      hasNode(config, 'vtp/mode/transparent') ||
      hasNode(config, 'vtp/mode/off') ||
      getNumber(config, 'vtp/version') === 3;
    if (vlans.length > 0 && !allowsPrivateVlans) {
      throw createRefusalError('private VLANs need VTP version 3, or transparent or off mode');
    }

    const secondaryIds = vlans
      .filter((vlan) => hasNode(vlan, 'private-vlan/isolated') || hasNode(vlan, 'private-vlan/community'))
      .map(({ id }) => id);
    const associatedIds = vlans.flatMap(
      (vlan) => parseVlanList(getText(vlan, 'private-vlan/association') ?? '') ?? [],
    );
    const invalidId = associatedIds.find((vlanId) => !secondaryIds.includes(vlanId));
    if (invalidId) throw createRefusalError(`associated VLAN ${invalidId} must be isolated or community`);
  },
};
