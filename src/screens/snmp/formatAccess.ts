import { t } from '../../lib/i18n/i18n';

/** Any other access is the name of an NX-OS role. */
export function formatAccess(access: string): string {
  return access === 'ro' || access === 'rw' ? t(`managementAreas.snmp.accessLevels.${access}`) : access;
}
