import { t } from '../../i18n/i18n';
import { SECRET_MASK } from '../../model/secret';
import { findAccountRemovalRefusal } from '../aaa/accountRules';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { findCommunityUses, listCommunityChanges, numberCommunities } from './communities';
import { formatSnmpConfig } from './formatConfig';
import { assessSnmpImpact } from './impactRules';
import { iosxeSnmpPlanner } from './iosxe';
import { nxosSnmpPlanner } from './nxos';
import type { SnmpConfig } from './schema';

function findCommunityRefusal({ context }: SnmpConfig, { communities }: SnmpConfig): string | null {
  const { byNumber, editedRevision = context.communityRevision } = communities;
  if (editedRevision !== context.communityRevision) return t('managementAreas.snmp.refusal.renumbered');
  const strings = Object.values(byNumber)
    .map(({ string }) => string.secret)
    .filter((secret) => secret !== SECRET_MASK);
  return new Set(strings).size < strings.length ? t('managementAreas.snmp.refusal.communityExists') : null;
}

function findUserRefusal(
  { users, context }: SnmpConfig,
  desiredConfig: SnmpConfig,
  loginUsername: string,
): string | null {
  const changes = listObjectChanges(users, desiredConfig.users);
  const privacyGroup = context.groups.find(
    ({ name, requiresPrivacy }) =>
      requiresPrivacy && changes.some(({ after }) => after?.groupName === name && !after.privacyAlgorithm),
  );
  if (privacyGroup)
    return t('managementAreas.snmp.refusal.privacyRequired', { groupName: privacyGroup.name });
  const removedUsernames = changes.filter(({ after }) => !after).map(({ key }) => key);
  return (
    context.accounts &&
    findAccountRemovalRefusal(removedUsernames, context.accounts.administratorNames, loginUsername)
  );
}

function getObjectName(currentConfig: SnmpConfig, desiredConfig: SnmpConfig): string {
  const [communityChange] = listCommunityChanges(currentConfig, desiredConfig);
  const [userChange] = listObjectChanges(currentConfig.users, desiredConfig.users);
  const [hostChange] = listObjectChanges(currentConfig.hosts, desiredConfig.hosts);
  if (userChange) return t('managementAreas.snmp.userName', { username: userChange.key });
  if (hostChange) return t('managementAreas.snmp.hostName', { host: hostChange.key });
  if (!communityChange) return t('managementAreas.snmp.settingsName');
  const { number } = findCommunityUses(currentConfig, communityChange.key);
  return number
    ? t('managementAreas.snmp.communityName', { number })
    : t('managementAreas.snmp.newCommunityName');
}

export const snmpArea: ConfigArea<SnmpConfig> = {
  id: 'snmp',
  nxos: nxosSnmpPlanner,
  iosxe: iosxeSnmpPlanner,
  formatConfig: formatSnmpConfig,
  assessImpact: assessSnmpImpact,

  normalizeConfig: (config) => ({
    ...config,
    communities: { byNumber: numberCommunities(Object.values(config.communities.byNumber)) },
  }),

  describeChange(currentConfig, desiredConfig) {
    const userChanges = listObjectChanges(currentConfig.users, desiredConfig.users);
    const changes: ObjectChange<unknown>[] = [
      ...listObjectChanges(currentConfig.settings, desiredConfig.settings),
      ...listCommunityChanges(currentConfig, desiredConfig),
      ...userChanges,
      ...listObjectChanges(currentConfig.hosts, desiredConfig.hosts),
    ];
    const objectName = getObjectName(currentConfig, desiredConfig);
    return {
      title: formatChangeTitle(changes, objectName),
      objectName,
      isDestructive: changes.some(({ after }) => after === undefined),
      scope: currentConfig.context.accounts ? { usernames: userChanges.map(({ key }) => key) } : {},
    };
  },

  findRefusal: (currentConfig, desiredConfig, { username }) =>
    findCommunityRefusal(currentConfig, desiredConfig) ??
    findUserRefusal(currentConfig, desiredConfig, username),
};
