import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { useMacEntries } from '../../../hooks/useMacEntries';
import type { PortDetail } from '../../../hooks/usePortDetail';
import { formatAge } from '../../../lib/format/time';
import type { PoePort } from '../../../lib/model/interfaces';
import type { Neighbour } from '../../../lib/model/layer2';
import { findWorstOpticalFault, listOpticalMeasurements } from '../../../lib/model/optics';
import { formatRemotePort } from '../../../lib/tables/neighbourTable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { POE_TONES } from '../../shared/portTones';
import { isUnread, UnreadRow } from '../UnreadRow';
import { OpticalValueRow } from './TransceiverSection';
import { usePortNeighbours } from './usePortNeighbours';

const MAX_LISTED_NEIGHBOURS = 4;
const MAX_LISTED_MAC_ENTRIES = 3;

/** What is at the other end of the cable. */
export function ConnectionRows({ detail }: { detail: PortDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { switchInterface, forwardingName, isRouted, transceiver, poePort } = detail;
  const { secondsSinceLastFlap } = switchInterface;
  const discovery = usePortNeighbours(detail);
  const neighbours = discovery?.neighbours ?? [];
  const macQuery = useMacEntries(
    { interfaceName: forwardingName },
    // `forwardingName` depends on channel membership.
    { isEnabled: !isRouted && detail.channelQuery?.isFetched },
  );
  const macEntries = isRouted ? undefined : macQuery.data;
  const measurement =
    transceiver && (findWorstOpticalFault(transceiver) ?? listOpticalMeasurements(transceiver)[0]);
  const openMacTable = (searchText: string) => navigation.navigate('MacTable', { searchText });

  return (
    <RowGroup>
      {isUnread(detail.transceiverQuery) && (
        <UnreadRow label={t('portDetail.optics.title')} query={detail.transceiverQuery} />
      )}
      {measurement && <OpticalValueRow measurement={measurement} />}
      {isUnread(detail.poeQuery) && <UnreadRow label={t('portDetail.poe')} query={detail.poeQuery} />}
      {poePort && <PoeRow poePort={poePort} />}
      {neighbours.slice(0, MAX_LISTED_NEIGHBOURS).map((neighbour, index) => (
        <NeighbourRow key={index} neighbour={neighbour} />
      ))}
      {neighbours.length > MAX_LISTED_NEIGHBOURS && (
        <KeyValueRow
          label={t('portDetail.moreNeighbours')}
          value={neighbours.length - MAX_LISTED_NEIGHBOURS}
          onPress={() => navigation.navigate('Neighbours')}
        />
      )}
      {neighbours.length === 0 &&
        discovery?.unreadSources.map(({ protocol, query }) => (
          <UnreadRow key={protocol} label={t(`portDetail.neighbourProtocols.${protocol}`)} query={query} />
        ))}
      {neighbours.length === 0 && discovery?.unreadSources.length === 0 && (
        <KeyValueRow
          label={t('portDetail.neighbour')}
          value={discovery.isLldpSkipped ? t('portDetail.noCdpNeighbour') : t('common.none')}
          tone="muted"
        />
      )}
      {!isRouted && !macEntries && <UnreadRow label={t('portDetail.macAddresses')} query={macQuery} />}
      {macEntries && (
        <KeyValueRow
          label={t('portDetail.macAddresses')}
          value={macEntries.length}
          isMono
          onPress={() => openMacTable(forwardingName)}
        />
      )}
      {macEntries &&
        macEntries.length <= MAX_LISTED_MAC_ENTRIES &&
        macEntries.map(({ macAddress, vlanId }) => (
          <KeyValueRow
            key={`${macAddress} ${vlanId}`}
            label={vlanId === null ? t('portDetail.macAddress') : t('portDetail.macInVlan', { vlanId })}
            value={macAddress}
            isMono
            onPress={() => openMacTable(macAddress)}
          />
        ))}
      {secondsSinceLastFlap !== null && (
        <KeyValueRow label={t('portDetail.lastFlap')} value={formatAge(secondsSinceLastFlap)} />
      )}
    </RowGroup>
  );
}

function PoeRow({ poePort: { status, watts } }: { poePort: PoePort }) {
  const { t } = useTranslation();
  return (
    <KeyValueRow
      label={t('portDetail.poe')}
      pill={{ label: t(`portDetail.poeStatuses.${status}`), tone: POE_TONES[status] }}
      value={watts ? t('portDetail.watts', { watts: watts.toFixed(1) }) : null}
      isMono
    />
  );
}

function NeighbourRow({ neighbour }: { neighbour: Neighbour }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceName } = neighbour;
  const remotePort = formatRemotePort(neighbour);
  return (
    <KeyValueRow
      label={t('portDetail.neighbour')}
      value={remotePort ? `${deviceName} ${remotePort}` : deviceName}
      isMono
      onPress={() => navigation.navigate('Neighbours', { searchText: deviceName })}
    />
  );
}
