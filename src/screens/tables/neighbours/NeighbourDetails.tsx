import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useSwitchSession } from '../../../hooks/useSwitchSession';
import { parseHost } from '../../../lib/model/host';
import type { Neighbour } from '../../../lib/model/layer2';
import { parseMacAddress } from '../../../lib/model/macAddress';
import { formatRemotePort, getDeviceKind } from '../../../lib/tables/neighbourTable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EditInterfaceButton } from '../editButtons';
import { InterfaceLinkRow } from '../linkRows';
import { useNeighbourProfile } from './useNeighbourProfile';

export function NeighbourDetails({ neighbour }: { neighbour: Neighbour }) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <InterfaceLinkRow
          label={t('tables.neighbours.localPort')}
          interfaceName={neighbour.localInterfaceName}
        />
        <KeyValueRow label={t('tables.neighbours.remotePort')} value={formatRemotePort(neighbour)} isMono />
        <KeyValueRow
          label={t('tables.neighbours.managementAddress')}
          value={neighbour.managementAddress}
          isMono
        />
      </RowGroup>
      {neighbour.description !== null && (
        <Section title={t('common.description')}>
          <Card>
            <Text selectable>{neighbour.description}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function NeighbourActions({ neighbour }: { neighbour: Neighbour }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { site } = useSwitchSession().profile;
  const profile = useNeighbourProfile(neighbour);
  const { deviceName, managementAddress, localInterfaceName } = neighbour;
  const deviceKind = getDeviceKind(neighbour);
  const canBeSwitch = deviceKind === undefined || deviceKind === 'switch' || deviceKind === 'router';
  if (!profile && !canBeSwitch) return <EditInterfaceButton interfaceName={localInterfaceName} />;

  function addSwitch(): void {
    // A neighbour without a system name is listed by its chassis MAC address, which is no host name.
    const hostName = parseMacAddress(deviceName) ? null : parseHost(deviceName);
    const host = managementAddress ?? hostName ?? '';
    navigation.navigate('ProfileEditor', { suggestedFields: { name: deviceName, host, site } });
  }

  return (
    <>
      {profile ? (
        <Button
          label={t('tables.neighbours.open', { name: profile.name })}
          onPress={() => navigation.push('Switch', { profileId: profile.id })}
        />
      ) : (
        <Button label={t('tables.neighbours.add')} onPress={addSwitch} />
      )}
      <EditInterfaceButton interfaceName={localInterfaceName} variant="secondary" />
    </>
  );
}
