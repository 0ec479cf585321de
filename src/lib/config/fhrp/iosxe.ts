import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import type { RestconfWrite } from '../../drivers/operation';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { formatInterfaceChoice } from '../shared/iosxe/interfaceChoice';
import { nestLeaves, pickChangedLeaves } from '../shared/iosxe/leaves';
import { hasEssentialsLicence } from '../shared/iosxe/licence';
import { planEntryEdit, planMerge, planNode } from '../shared/iosxe/planning';
import { getGroupLeaves, GROUP_LISTS, VRRPV3_FAMILY_PATH } from './iosxeModel';
import { parseIosxeFhrpConfig } from './iosxeReading';
import { planWithHsrpVersions } from './planWithHsrpVersions';
import { createDefaultGroup, type FhrpConfig, type FhrpGroup } from './schema';

const FHRP_PATH = `${NATIVE_PATH}/fhrp`;

function planGroup({ before, after }: ObjectChange<FhrpGroup>): RestconfWrite[] {
  const group = after ?? before;
  if (!group) return [];
  const { protocol, interfaceName, groupId } = group;
  const { listPath, keyName } = GROUP_LISTS[protocol];
  const keys = { [keyName]: groupId };
  const entryPath = `${getInterfacePath(interfaceName)}/${listPath}=${encodeKeys(groupId)}`;

  if (!after)
    return [
      { method: 'DELETE', path: protocol === 'vrrpv3' ? `${entryPath}/${VRRPV3_FAMILY_PATH}` : entryPath },
    ];
  if (before) return planEntryEdit(entryPath, keys, getGroupLeaves(before), getGroupLeaves(after));
  // A merge keeps an IPv6 group of the same number, which shares the entry.
  const leaves = pickChangedLeaves(getGroupLeaves(createDefaultGroup(after)), getGroupLeaves(after));
  const [interfaceKey] = Object.values(formatInterfaceChoice(interfaceName));
  const entry = nestLeaves({ ...keys, ...leaves });
  return [planMerge(getInterfacePath(interfaceName), { name: interfaceKey, [listPath]: [entry] })];
}

export const iosxeFhrpPlanner: IosxePlanner<FhrpConfig> = {
  async readConfig(reader) {
    return parseIosxeFhrpConfig(
      ...(await Promise.all([
        reader.readNode(INTERFACE_CONFIG_PATH),
        reader.readNode(FHRP_PATH),
        hasEssentialsLicence(reader),
      ])),
    );
  },

  planChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.groups, desiredConfig.groups);
    const needsVrrpv3 =
      !currentConfig.context.enabledFeatures.includes('vrrpv3') &&
      changes.some(({ after }) => after?.protocol === 'vrrpv3');
    return [
      ...(needsVrrpv3 ? planNode(`${FHRP_PATH}/version/vrrp`, null, 'v3') : []),
      ...planWithHsrpVersions(
        currentConfig,
        desiredConfig,
        changes.flatMap(planGroup),
        (interfaceName, version) =>
          planNode(`${getInterfacePath(interfaceName)}/standby/version`, null, String(version)),
      ),
    ];
  },
};
