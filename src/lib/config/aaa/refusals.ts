import { t } from '../../i18n/i18n';
import type { ObjectChange } from '../objectChanges';
import { findDistributionRefusal } from '../shared/nxos/distribution';
import {
  findAccountRemovalRefusal,
  findLastAdministratorRefusal,
  isAdministrator,
  isSameUsername,
  listAdministratorNames,
} from './accountRules';
import { type AaaChanges, listAaaChanges } from './listAaaChanges';
import { isGroupUsed, listServerGroupNames } from './references';
import {
  type AaaConfig,
  getMethodGroupName,
  hasLocalFallback,
  type LocalUser,
  PROTOCOL_KEYWORDS,
} from './schema';

function findUserRefusal(
  changes: ObjectChange<LocalUser>[],
  { users, context }: AaaConfig,
  loginUsername: string,
): string | null {
  const administratorNames = listAdministratorNames(users);
  const removedUsernames = changes.filter(({ after }) => !after).map(({ key }) => key);
  const lostUsernames = changes
    .filter(({ after }) => !after || !isAdministrator(after))
    .map(({ key }) => key);
  const fixedUsername = removedUsernames.find((username) => context.fixedUsernames.includes(username));
  return (
    findAccountRemovalRefusal(removedUsernames, administratorNames, loginUsername) ??
    findLastAdministratorRefusal(lostUsernames, administratorNames) ??
    (fixedUsername ? t('managementAreas.aaa.refusal.fixedAccount', { username: fixedUsername }) : null)
  );
}

/** The demoted account could neither read the change back nor roll it back. */
function findOwnDemotionRefusal(changes: ObjectChange<LocalUser>[], loginUsername: string): string | null {
  const { before, after } = changes.find(({ key }) => isSameUsername(key, loginUsername)) ?? {};
  return before && after && isAdministrator(before) && !isAdministrator(after)
    ? t('managementAreas.aaa.refusal.ownDemotion', { username: loginUsername })
    : null;
}

function findReferenceRefusal({ servers, groups }: AaaChanges, desiredConfig: AaaConfig): string | null {
  const [groupName] = servers.flatMap(({ before, after }) =>
    before && !after ? listServerGroupNames(desiredConfig, before) : [],
  );
  if (groupName) return t('managementAreas.aaa.refusal.serverInGroup', { groupName });
  return groups.some(({ key, after }) => !after && isGroupUsed(desiredConfig, key))
    ? t('managementAreas.aaa.refusal.groupInUse')
    : null;
}

function findMethodRefusal(methods: string[], { users, context }: AaaConfig): string | null {
  const leadingMethods = methods.slice(0, -1);
  if (
    leadingMethods.includes('none') ||
    (!context.allowsAnyMethodOrder && !leadingMethods.every(getMethodGroupName))
  )
    return t('managementAreas.aaa.refusal.methodOrder');
  const isLocalOnly = methods.length === 1 && hasLocalFallback(methods);
  return isLocalOnly && listAdministratorNames(users).length === 0
    ? t('managementAreas.aaa.refusal.noLocalAdministrator')
    : null;
}

export function findAaaRefusal(
  currentConfig: AaaConfig,
  desiredConfig: AaaConfig,
  login: { username: string },
): string | null {
  const changes = listAaaChanges(currentConfig, desiredConfig);
  const refusals = [
    findUserRefusal(changes.users, currentConfig, login.username),
    findOwnDemotionRefusal(changes.users, login.username),
    findReferenceRefusal(changes, desiredConfig),
    ...changes.servers
      .flatMap(({ before, after }) => after ?? before ?? [])
      .map(({ protocol }) =>
        findDistributionRefusal(PROTOCOL_KEYWORDS[protocol], currentConfig.context.unmodelledLines),
      ),
    ...changes.methodLists.map(({ after }) => after && findMethodRefusal(after, desiredConfig)),
  ];
  return refusals.find(Boolean) ?? null;
}
