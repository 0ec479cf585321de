import { t } from '../../i18n/i18n';
import { getInterfaceKind } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';
import { isVpcInterface } from './liveState';

/** Either peer can forward the traffic of a vPC or an SVI, so both need the same filters and policies on it. */
export function assessVpcInterfaces(interfaceNames: string[], liveState: LiveState): Impact[] {
  if (!liveState.vpcStatus) return [];
  const sharedNames = interfaceNames.filter(
    (name) => getInterfaceKind(name) === 'svi' || isVpcInterface(name, liveState),
  );
  if (sharedNames.length === 0) return [];
  const detail = t('policyAreas.vpcPeerDetail', { interfaceNames: formatInterfaceNames(sharedNames) });
  return [{ ...createVpcPeerImpact(), detail }];
}
