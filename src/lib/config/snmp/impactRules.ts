import type { Impact } from '../impact';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { listCommunityChanges } from './communities';
import type { SnmpCommunity, SnmpConfig, SnmpUser } from './schema';

function isWritableFromAnywhere(community: SnmpCommunity | undefined): boolean {
  return community?.access === 'rw' && community.aclName === null;
}

function assessUser(
  { key: username, before, after }: ObjectChange<SnmpUser>,
  { context }: SnmpConfig,
): Impact {
  if (!context.accounts) return createImpact('warning', 'managementAreas.snmp.impact.userOutsideCheckpoint');
  if (!before) return createImpact('warning', 'managementAreas.snmp.impact.accountCreated', { username });
  return createImpact('danger', `managementAreas.snmp.impact.${after ? 'accountEdited' : 'accountRemoved'}`, {
    username,
  });
}

export function assessSnmpImpact(currentConfig: SnmpConfig, desiredConfig: SnmpConfig): Impact[] {
  const opensWriteAccess = listCommunityChanges(currentConfig, desiredConfig).some(({ after }) =>
    isWritableFromAnywhere(after),
  );
  const addsHost = listObjectChanges(currentConfig.hosts, desiredConfig.hosts).some(({ before }) => !before);
  return [
    ...(opensWriteAccess ? [createImpact('danger', 'managementAreas.snmp.impact.openWriteAccess')] : []),
    ...listObjectChanges(currentConfig.users, desiredConfig.users).map((change) =>
      assessUser(change, currentConfig),
    ),
    ...(addsHost && !currentConfig.context.areTrapsEnabled
      ? [createImpact('warning', 'managementAreas.snmp.impact.trapsDisabled')]
      : []),
  ];
}
