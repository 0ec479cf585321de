import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import { readAreaConfig } from '../areaAccess';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { assessVpcInterfaces } from '../shared/assessVpcInterfaces';
import { findAcl, isAclInUse, listAclChanges, listBindings, listReferenceLocations } from './aclObjects';
import { listRuleEntries } from './entryText';
import { formatAclConfig } from './formatConfig';
import {
  assessNeighbourDiscovery,
  assessReferences,
  assessRemovedBindings,
  assessShadowedEntries,
  assessUnmatchedTraffic,
  createTemporaryCopyImpact,
} from './impactRules';
import { iosxeAclPlanner } from './iosxe';
import { nxosAclPlanner } from './nxos';
import { selectEditStrategy } from './planSteps';
import { findAclRefusal } from './refusals';
import type { Acl, AclConfig } from './schema';
import { listAclProblems } from './status';

/** The features through which the app itself reaches the switch. */
const API_LOCATION_PATTERN = /^(ip http|restconf|nxapi)\b/;

function changesRules({ before, after }: ObjectChange<Acl>): boolean {
  return !isEqual(listRuleEntries(before?.entries ?? []), listRuleEntries(after?.entries ?? []));
}

function removesRule({ before, after }: ObjectChange<Acl>): boolean {
  if (!after) return true;
  const remainingTexts = new Set(listRuleEntries(after.entries).map(({ text }) => text));
  return listRuleEntries(before?.entries ?? []).some(({ text }) => !remainingTexts.has(text));
}

function compareConfigs(currentConfig: AclConfig, desiredConfig: AclConfig) {
  const aclChanges = listAclChanges(currentConfig, desiredConfig);
  const bindingChanges = listObjectChanges(currentConfig.bindings, desiredConfig.bindings);
  const changedBindings = bindingChanges.flatMap(({ before, after }) => after ?? before ?? []);
  const namesWithRuleChanges = aclChanges.filter(changesRules).map(({ key }) => key);
  const affectedBindings = [
    ...changedBindings,
    ...namesWithRuleChanges.flatMap((name) => listBindings(currentConfig, name)),
  ];
  const interfaceNames = [...new Set(affectedBindings.map(({ interfaceName }) => interfaceName))];
  return { aclChanges, bindingChanges, changedBindings, namesWithRuleChanges, interfaceNames };
}

export const aclArea: ConfigArea<AclConfig> = {
  id: 'acl',
  nxos: nxosAclPlanner,
  iosxe: iosxeAclPlanner,
  formatConfig: formatAclConfig,
  findRefusal: findAclRefusal,
  readProblems: async (driver) => listAclProblems(await readAreaConfig(aclArea, driver)),

  describeChange(currentConfig, desiredConfig) {
    const { aclChanges, bindingChanges, changedBindings, namesWithRuleChanges, interfaceNames } =
      compareConfigs(currentConfig, desiredConfig);
    const objectName = t('policyAreas.acl.objectName', {
      name: aclChanges[0]?.key ?? changedBindings[0]?.aclName ?? '',
    });
    const locations = namesWithRuleChanges.flatMap((name) => listReferenceLocations(currentConfig, name));
    return {
      title:
        aclChanges.length > 0
          ? formatChangeTitle(aclChanges, objectName)
          : t('configure.editTitle', { objectName }),
      objectName,
      isDestructive: aclChanges.some(removesRule) || bindingChanges.some(({ before }) => before),
      scope: {
        interfaceNames,
        affectsLogin: locations.some((location) => API_LOCATION_PATTERN.test(location)),
      },
    };
  },

  assessImpact(currentConfig, desiredConfig, liveState) {
    const { aclChanges, bindingChanges, namesWithRuleChanges, interfaceNames } = compareConfigs(
      currentConfig,
      desiredConfig,
    );
    const newlyBoundNames = bindingChanges.flatMap(({ after }) => after?.aclName ?? []);
    const affectedAcls = [...new Set([...namesWithRuleChanges, ...newlyBoundNames])].flatMap(
      (name) => findAcl(desiredConfig, name) ?? [],
    );
    const copiedChanges = aclChanges.filter(
      ({ before, after }) =>
        after && selectEditStrategy(currentConfig, desiredConfig, after, before) === 'copy',
    );
    return [
      ...affectedAcls.flatMap(assessShadowedEntries),
      ...affectedAcls.filter(({ name }) => isAclInUse(desiredConfig, name)).flatMap(assessUnmatchedTraffic),
      ...namesWithRuleChanges.flatMap((name) =>
        assessReferences(name, listReferenceLocations(currentConfig, name)),
      ),
      ...affectedAcls
        .filter(({ name }) => listBindings(desiredConfig, name).length > 0)
        .flatMap(assessNeighbourDiscovery),
      ...assessRemovedBindings(bindingChanges),
      ...assessVpcInterfaces(interfaceNames, liveState),
      ...copiedChanges.map(({ key }) => createTemporaryCopyImpact(key)),
    ];
  },
};
