import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { joinDetails } from '../../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { StpInstance, StpPort } from '../../../lib/model/layer2';
import { sortNaturally } from '../../../lib/model/naturalSort';
import { getTopologyChangeAge, isBlockedPort } from '../../../lib/tables/stpTable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { STP_TONES } from '../../shared/portTones';
import { InterfaceLinkRow, VlanLinkRow } from '../linkRows';
import { LastChangeRow } from './LastChangeRow';

/** An instance on a full stack has hundreds of ports, which would delay the sheet. */
const INITIAL_PORT_COUNT = 12;

export function StpInstanceDetails({ instance }: { instance: StpInstance }) {
  const { t } = useTranslation();
  const { vlanId, isRoot, ports } = instance;
  const blockedPorts = ports.filter(isBlockedPort);
  const changeAgeSeconds = getTopologyChangeAge(instance);
  return (
    <>
      <RowGroup>
        {vlanId !== null && <VlanLinkRow vlanId={vlanId} />}
        <KeyValueRow label={t('tables.stp.topologyChanges')} value={instance.topologyChangeCount} isMono />
        {changeAgeSeconds !== null && <LastChangeRow ageSeconds={changeAgeSeconds} />}
      </RowGroup>
      <PortSection title={t('tables.stp.blockedPorts')} ports={blockedPorts} />
      {!isRoot && (
        <Section title={t('tables.stp.rootBridge')}>
          <RowGroup>
            <KeyValueRow label={t('tables.fields.macAddress')} value={instance.rootMacAddress} isMono />
            <KeyValueRow label={t('tables.stp.priority')} value={instance.rootPriority} isMono />
            <InterfaceLinkRow label={t('tables.stp.rootPort')} interfaceName={instance.rootInterfaceName} />
            <KeyValueRow label={t('tables.stp.rootCost')} value={instance.rootCost} isMono />
          </RowGroup>
        </Section>
      )}
      <Section title={t(isRoot ? 'tables.stp.isRoot' : 'tables.stp.thisSwitch')}>
        <RowGroup>
          <KeyValueRow label={t('tables.fields.macAddress')} value={instance.bridgeMacAddress} isMono />
          <KeyValueRow label={t('tables.stp.priority')} value={instance.bridgePriority} isMono />
        </RowGroup>
      </Section>
      <PortSection
        title={t(blockedPorts.length > 0 ? 'tables.stp.otherPorts' : 'tables.fields.ports')}
        ports={ports.filter((port) => !isBlockedPort(port))}
      />
    </>
  );
}

function PortSection({ title, ports }: { title: string; ports: StpPort[] }) {
  const { t } = useTranslation();
  const [listedCount, setListedCount] = useState(INITIAL_PORT_COUNT);
  if (ports.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {sortNaturally(ports, ({ interfaceName }) => interfaceName)
          .slice(0, listedCount)
          .map((port) => (
            <StpPortRow key={port.interfaceName} port={port} />
          ))}
        {ports.length > listedCount && (
          <ListRow
            title={t('tables.stp.showAllPorts', { portCount: ports.length })}
            titleTone="accent"
            onPress={() => setListedCount(Infinity)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function StpPortRow({ port: { interfaceName, role, state, cost } }: { port: StpPort }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={abbreviateInterfaceName(interfaceName)}
      isTitleMono
      subtitle={joinDetails(
        role && t(`portDetail.switching.stpRoles.${role}`),
        cost !== null && t('tables.stp.cost', { cost }),
      )}
      trailing={
        state && <Pill label={t(`portDetail.switching.stpStates.${state}`)} tone={STP_TONES[state]} />
      }
      hasChevron
      onPress={() => navigation.push('InterfaceDetail', { interfaceName })}
    />
  );
}
