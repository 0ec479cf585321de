import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { abbreviateInterfaceName, parseInterfaceName } from '../../lib/model/interfaceName';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** A label such as `vPC Peer-Link` names no interface, so it is shown without a link. */
export function InterfaceLinkRow({ label, interfaceName }: { label: string; interfaceName: string | null }) {
  const navigation = useAppNavigation();
  if (!interfaceName || !parseInterfaceName(interfaceName))
    return <KeyValueRow label={label} value={interfaceName} isMono />;
  return (
    <KeyValueRow
      label={label}
      value={abbreviateInterfaceName(interfaceName)}
      isMono
      onPress={() => navigation.push('InterfaceDetail', { interfaceName })}
    />
  );
}

export function VlanLinkRow({ vlanId }: { vlanId: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <KeyValueRow
      label={t('tables.fields.vlan')}
      value={vlanId}
      isMono
      onPress={() => navigation.push('Vlans', { vlanId })}
    />
  );
}

export function VrfLinkRow({ vrfName }: { vrfName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <KeyValueRow
      label={t('tables.fields.vrf')}
      value={vrfName}
      isMono
      onPress={() => navigation.push('Routes', { vrfName })}
    />
  );
}

export function FindLinkRow({ address }: { address: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <KeyValueRow
      label={t('tables.findOnAllSwitches')}
      onPress={() => navigation.popTo('Home', { screen: 'Find', params: { query: address } })}
    />
  );
}
