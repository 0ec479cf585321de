import { t } from '../i18n/i18n';
import { abbreviateInterfaceName } from '../model/interfaceName';
import type { Impact } from './impact';

const MAX_LISTED_NAMES = 5;

/** `Eth1/11, Eth1/12 and Eth1/15`, or the first few and a count of the others. */
export function formatInterfaceNames(interfaceNames: string[]): string {
  const names = interfaceNames.slice(0, MAX_LISTED_NAMES).map(abbreviateInterfaceName);
  const remainingCount = interfaceNames.length - names.length;
  const last = (remainingCount > 0 ? t('configure.moreNames', { count: remainingCount }) : names.pop()) ?? '';
  return names.length > 0 ? t('configure.nameList', { names: names.join(', '), last }) : last;
}

export function createVpcPeerImpact(): Impact {
  return {
    severity: 'warning',
    title: t('configure.vpcPeer'),
    detail: t('configure.vpcPeerDetail'),
    needsVpcPeerChange: true,
  };
}
