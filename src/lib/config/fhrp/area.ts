import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges } from '../objectChanges';
import { planMode } from '../shared/nxos/planning';
import {
  assessPeer,
  assessStoppedGateway,
  assessVersionChange,
  assessVrrpInterval,
  listRestartedInterfaceNames,
  stopsGateway,
} from './impactRules';
import { iosxeFhrpPlanner } from './iosxe';
import { nxosFhrpPlanner, planGroupSettings } from './nxos';
import { type FhrpConfig, formatGroupName, MAX_HSRP_V1_GROUP_ID } from './schema';
import { listFhrpProblems, readFhrpStatus } from './status';

export const fhrpArea: ConfigArea<FhrpConfig> = {
  id: 'fhrp',
  nxos: nxosFhrpPlanner,
  iosxe: iosxeFhrpPlanner,

  formatConfig({ groups, hsrpVersions }) {
    return Object.entries(hsrpVersions).flatMap(([interfaceName, version]) =>
      planMode(`interface ${interfaceName}`, [
        ...(version === 2 ? ['hsrp version 2'] : []),
        ...Object.values(groups)
          .filter((group) => group.interfaceName === interfaceName)
          .flatMap((group) => planGroupSettings(undefined, group)),
      ]),
    );
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.groups, desiredConfig.groups);
    const versionChanges = listObjectChanges(currentConfig.hsrpVersions, desiredConfig.hsrpVersions);
    const groups = changes.flatMap(({ before, after }) => before ?? after ?? []);
    const interfaceNames = [
      ...new Set([
        ...groups.map(({ interfaceName }) => interfaceName),
        ...versionChanges.map(({ key }) => key),
      ]),
    ];
    const objectName = groups.map(formatGroupName).join(', ') || t('routingAreas.fhrp.protocols.hsrp');
    return {
      title: formatChangeTitle(
        changes.length > 0 ? changes : versionChanges,
        t('routingAreas.fhrp.objectName', {
          groupName: objectName,
          interfaceName: interfaceNames.map(abbreviateInterfaceName).join(', '),
        }),
      ),
      objectName,
      isDestructive:
        changes.some((change) => !change.after || stopsGateway(change)) ||
        listRestartedInterfaceNames(currentConfig, desiredConfig).length > 0,
      scope: { interfaceNames },
    };
  },

  findRefusal(_currentConfig, { groups, hsrpVersions }) {
    const group = Object.values(groups).find(
      ({ protocol, interfaceName, groupId }) =>
        protocol === 'hsrp' && groupId > MAX_HSRP_V1_GROUP_ID && hsrpVersions[interfaceName] !== 2,
    );
    return group ? t('routingAreas.fhrp.refusal.needsVersion2', { groupId: group.groupId }) : null;
  },

  assessImpact(currentConfig, desiredConfig, liveState) {
    const changes = listObjectChanges(currentConfig.groups, desiredConfig.groups);
    return [
      ...listRestartedInterfaceNames(currentConfig, desiredConfig).map(assessVersionChange),
      ...changes.flatMap((change) => [
        ...assessStoppedGateway(change),
        ...assessVrrpInterval(change),
        assessPeer(change, liveState),
      ]),
    ];
  },

  readProblems: async (driver) => listFhrpProblems(await readFhrpStatus(driver)),
};
