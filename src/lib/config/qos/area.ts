import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { assessVpcInterfaces } from '../shared/assessVpcInterfaces';
import { formatQosConfig } from './formatConfig';
import { assessDetachments, assessPolicers } from './impactRules';
import { iosxeQosPlanner } from './iosxe';
import { nxosQosPlanner } from './nxos';
import { listClassChanges } from './planQosChange';
import { listAttachments, listPolicyNames, type PolicyMap, type QosConfig } from './schema';

function compareConfigs(currentConfig: QosConfig, desiredConfig: QosConfig) {
  const classMapChanges = listObjectChanges(currentConfig.classMaps, desiredConfig.classMaps);
  const policyMapChanges = listObjectChanges(currentConfig.policyMaps, desiredConfig.policyMaps);
  const attachmentChanges = listObjectChanges(currentConfig.attachments, desiredConfig.attachments);
  const editedPolicyNames = [
    ...policyMapChanges.map(({ key }) => key),
    ...classMapChanges.flatMap(({ key }) => listPolicyNames(desiredConfig, key)),
  ];
  const affectedAttachments = [
    ...attachmentChanges.flatMap(({ before, after }) => after ?? before ?? []),
    ...editedPolicyNames.flatMap((name) => listAttachments(desiredConfig, name)),
  ];
  return {
    classMapChanges,
    policyMapChanges,
    attachmentChanges,
    interfaceNames: [...new Set(affectedAttachments.map(({ interfaceName }) => interfaceName))],
    policyNames: [
      ...new Set([...editedPolicyNames, ...affectedAttachments.map(({ policyName }) => policyName)]),
    ],
  };
}

function removesClass({ before, after }: ObjectChange<PolicyMap>): boolean {
  return !after || listClassChanges(before?.classes ?? [], after.classes).some((change) => !change.after);
}

export const qosArea: ConfigArea<QosConfig> = {
  id: 'qos',
  nxos: nxosQosPlanner,
  iosxe: iosxeQosPlanner,
  formatConfig: formatQosConfig,

  describeChange(currentConfig, desiredConfig) {
    const { classMapChanges, policyMapChanges, attachmentChanges, interfaceNames, policyNames } =
      compareConfigs(currentConfig, desiredConfig);
    const mapChanges = [...classMapChanges, ...policyMapChanges];
    const objectName = classMapChanges[0]
      ? t('policyAreas.qos.classMapName', { name: classMapChanges[0].key })
      : t('policyAreas.qos.policyMapName', { name: policyNames[0] ?? '' });
    return {
      title:
        mapChanges.length > 0
          ? formatChangeTitle(mapChanges, objectName)
          : t('configure.editTitle', { objectName }),
      objectName,
      isDestructive:
        classMapChanges.some(({ after }) => !after) ||
        policyMapChanges.some(removesClass) ||
        attachmentChanges.some(({ before }) => before),
      scope: { interfaceNames },
    };
  },

  findRefusal(currentConfig, desiredConfig) {
    const { referencedNames, attachableInterfaces } = currentConfig.context;
    const { classMapChanges, policyMapChanges, attachmentChanges } = compareConfigs(
      currentConfig,
      desiredConfig,
    );
    for (const { key: name } of classMapChanges.filter(({ after }) => !after)) {
      const policyNames = listPolicyNames(desiredConfig, name).join(', ');
      if (policyNames) return t('policyAreas.qos.refusal.classInUse', { name, policyNames });
      if (referencedNames.includes(name)) return t('policyAreas.qos.refusal.referenced', { name });
    }
    for (const { key: name } of policyMapChanges.filter(({ after }) => !after)) {
      if (referencedNames.includes(name) || listAttachments(desiredConfig, name).length > 0)
        return t('policyAreas.qos.refusal.referenced', { name });
    }
    for (const { after } of attachmentChanges) {
      if (after && !attachableInterfaces[after.direction].includes(after.interfaceName))
        return t('policyAreas.qos.refusal.notAttachable', {
          interfaceName: abbreviateInterfaceName(after.interfaceName),
        });
    }
    return null;
  },

  assessImpact(currentConfig, desiredConfig, liveState) {
    const { attachmentChanges, interfaceNames, policyNames } = compareConfigs(currentConfig, desiredConfig);
    return [
      ...policyNames.flatMap((name) => assessPolicers(desiredConfig, name)),
      ...assessDetachments(attachmentChanges),
      ...assessVpcInterfaces(interfaceNames, liveState),
    ];
  },
};
