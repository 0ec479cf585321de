import { t } from '../../../i18n/i18n';

/**
 * After `ntp distribute` and its counterparts, NX-OS holds an edit of a server as pending and locks the fabric.
 * Committing it would change other switches, which the checkpoint does not cover.
 */
export function findDistributionRefusal(serviceName: string, configLines: string[]): string | null {
  const command = `${serviceName} distribute`;
  return configLines.includes(command) ? t('managementAreas.distributed', { command }) : null;
}
