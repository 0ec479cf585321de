import { t } from '../../i18n/i18n';
import type { LocalUser } from './schema';

const ADMINISTRATOR_ROLES = ['network-admin', 'vdc-admin', 'priv-15'];
const ADMINISTRATOR_PRIVILEGE = 15;

export function isAdministrator({ roles, privilege }: LocalUser): boolean {
  return privilege === ADMINISTRATOR_PRIVILEGE || roles.some((role) => ADMINISTRATOR_ROLES.includes(role));
}

/** An account without a password cannot log in to the API, so it does not count. */
export function listAdministratorNames(users: Record<string, LocalUser>): string[] {
  return Object.entries(users).flatMap(([username, user]) =>
    isAdministrator(user) && user.password ? username : [],
  );
}

/** IOS-XE accepts a username in any letter case at login. */
export function isSameUsername(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

export function findAccountRemovalRefusal(
  removedUsernames: string[],
  administratorNames: string[],
  loginUsername: string,
): string | null {
  if (removedUsernames.some((username) => isSameUsername(username, loginUsername)))
    return t('managementAreas.aaa.refusal.ownAccount', { username: loginUsername });
  return findLastAdministratorRefusal(removedUsernames, administratorNames);
}

export function findLastAdministratorRefusal(
  lostUsernames: string[],
  administratorNames: string[],
): string | null {
  return administratorNames.length > 0 &&
    administratorNames.every((username) => lostUsernames.includes(username))
    ? t('managementAreas.aaa.refusal.lastAdministrator')
    : null;
}
