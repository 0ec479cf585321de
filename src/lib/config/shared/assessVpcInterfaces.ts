import { t } from '../../i18n/i18n';
import { getInterfaceKind } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';

/** Either peer can forward the traffic of a vPC or an SVI, so both need the same filters and policies on it. */
export function assessVpcInterfaces(interfaceNames: string[], { vpcStatus }: LiveState): Impact[] {
  if (!vpcStatus) return [];
  const sharedNames = interfaceNames.filter(
    (name) => getInterfaceKind(name) === 'svi' || vpcStatus.vpcs.some((vpc) => vpc.interfaceName === name),
  );
  if (sharedNames.length === 0) return [];
  const detail = t('policyAreas.vpcPeerDetail', { interfaceNames: formatInterfaceNames(sharedNames) });
  return [{ ...createVpcPeerImpact(), detail }];
}
