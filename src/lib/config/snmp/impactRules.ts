import { t } from '../../i18n/i18n';
import type { Impact } from '../impact';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { listCommunityChanges } from './communities';
import type { SnmpCommunity, SnmpConfig, SnmpUser } from './schema';

type ImpactName =
  | 'openWriteAccess'
  | 'accountCreated'
  | 'accountEdited'
  | 'accountRemoved'
  | 'userOutsideCheckpoint'
  | 'trapsDisabled';

function createImpact(severity: Impact['severity'], name: ImpactName, username = ''): Impact {
  return {
    severity,
    title: t(`managementAreas.snmp.impact.${name}`, { username }),
    detail: t(`managementAreas.snmp.impact.${name}Detail`),
  };
}

function isWritableFromAnywhere(community: SnmpCommunity | undefined): boolean {
  return community?.access === 'rw' && community.aclName === null;
}

function assessUser(
  { key: username, before, after }: ObjectChange<SnmpUser>,
  { context }: SnmpConfig,
): Impact {
  if (!context.accounts) return createImpact('warning', 'userOutsideCheckpoint');
  if (!before) return createImpact('warning', 'accountCreated', username);
  return createImpact('danger', after ? 'accountEdited' : 'accountRemoved', username);
}

export function assessSnmpImpact(currentConfig: SnmpConfig, desiredConfig: SnmpConfig): Impact[] {
  const opensWriteAccess = listCommunityChanges(currentConfig, desiredConfig).some(({ after }) =>
    isWritableFromAnywhere(after),
  );
  const addsHost = listObjectChanges(currentConfig.hosts, desiredConfig.hosts).some(({ before }) => !before);
  return [
    ...(opensWriteAccess ? [createImpact('danger', 'openWriteAccess')] : []),
    ...listObjectChanges(currentConfig.users, desiredConfig.users).map((change) =>
      assessUser(change, currentConfig),
    ),
    ...(addsHost && !currentConfig.context.areTrapsEnabled ? [createImpact('warning', 'trapsDisabled')] : []),
  ];
}
