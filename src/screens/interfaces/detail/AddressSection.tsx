import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useIpInterfaces } from '../../../hooks/useIpInterfaces';
import { findByInterfaceName } from '../../../lib/ports/portRelations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { UnreadRow } from '../UnreadRow';

export function AddressSection({ interfaceName }: { interfaceName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useIpInterfaces();
  const ipInterface = findByInterfaceName(query.data, interfaceName);
  return (
    <Section title={t('portDetail.addresses.title')}>
      <RowGroup>
        {!query.data && <UnreadRow label={t('portDetail.addresses.address')} query={query} />}
        {query.data && !ipInterface && (
          <KeyValueRow label={t('portDetail.addresses.address')} value={t('common.none')} tone="muted" />
        )}
        {ipInterface?.ipv4Addresses.map((address) => (
          <KeyValueRow key={address} label={t('portDetail.addresses.ipv4')} value={address} isMono />
        ))}
        {ipInterface?.ipv6Addresses.map((address) => (
          <KeyValueRow key={address} label={t('portDetail.addresses.ipv6')} value={address} isMono />
        ))}
        {ipInterface && (
          <KeyValueRow
            label={t('portDetail.addresses.vrf')}
            value={ipInterface.vrfName}
            isMono
            onPress={() => navigation.navigate('Routes', { vrfName: ipInterface.vrfName })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
