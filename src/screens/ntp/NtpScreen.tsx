import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useNtpPeers } from '../../hooks/useNtpPeers';
import { ntpArea } from '../../lib/config/ntp/area';
import type { NtpServer } from '../../lib/config/ntp/schema';
import { findSelectedPeer, findServerPeer, listNtpProblems, type NtpPeer } from '../../lib/config/ntp/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { AreaProblems } from '../configure/AreaProblems';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { QueryContent } from '../shared/QueryContent';

const STATE_TONES = { selected: 'success', reachable: 'muted', unreachable: 'danger' } as const;

export function NtpScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const peersQuery = useNtpPeers();
  const status = (
    <QueryContent query={peersQuery} isCompact>
      {(peers) => <ClockStatus peers={peers} />}
    </QueryContent>
  );

  return (
    <AreaScreen area={ntpArea} title={t('managementAreas.ntp.title')} status={status}>
      {({ servers, settings, context }) => (
        <>
          <AreaSection
            title={t('managementAreas.servers')}
            emptyText={t('managementAreas.ntp.noServers')}
            addAction={{
              label: t('managementAreas.addServer'),
              onPress: () => openEditor('NtpServerForm', {}),
            }}
          >
            {Object.entries(servers).map(([serverKey, server]) => (
              <ServerRow
                key={serverKey}
                server={server}
                peer={findServerPeer(peersQuery.data ?? [], server)}
                onPress={() => openEditor('NtpServerForm', { serverKey, host: server.host })}
              />
            ))}
          </AreaSection>
          <Section title={t('configure.settings')}>
            <RowGroup>
              <KeyValueRow
                label={t('managementAreas.source')}
                value={settings.sourceInterface ?? t('configure.automatic')}
                isMono={settings.sourceInterface !== null}
                onPress={() => openEditor('NtpSourceForm')}
              />
            </RowGroup>
          </Section>
          <UnmodelledConfig lines={context.unmodelledLines} />
        </>
      )}
    </AreaScreen>
  );
}

function ClockStatus({ peers }: { peers: NtpPeer[] }) {
  const { t } = useTranslation();
  const peer = findSelectedPeer(peers);
  if (peer) {
    const stratum =
      peer.stratum !== null && t('managementAreas.ntp.switchStratum', { stratum: peer.stratum + 1 });
    return (
      <Callout
        tone="success"
        icon={CircleCheck}
        title={t('managementAreas.ntp.synchronised')}
        detail={joinDetails(t('managementAreas.ntp.synchronisedDetail', { address: peer.address }), stratum)}
      />
    );
  }
  const problems = listNtpProblems(peers);
  if (problems.length > 0) return <AreaProblems problems={problems} />;
  return (
    <Callout
      tone="muted"
      icon={Clock}
      title={t('managementAreas.ntp.notInUse')}
      detail={t('managementAreas.ntp.notInUseDetail')}
    />
  );
}

function ServerRow({ server, peer, onPress }: { server: NtpServer; peer?: NtpPeer; onPress: () => void }) {
  const { t } = useTranslation();
  const stratum = peer?.stratum ?? null;
  return (
    <ListRow
      title={server.host}
      isTitleMono
      subtitle={joinDetails(
        server.isPreferred && t('managementAreas.ntp.preferred'),
        stratum !== null && t('managementAreas.ntp.stratum', { stratum }),
        t('managementAreas.vrfDetail', { vrfName: server.vrfName }),
      )}
      trailing={
        peer && <Pill label={t(`managementAreas.ntp.states.${peer.state}`)} tone={STATE_TONES[peer.state]} />
      }
      hasChevron
      onPress={onPress}
    />
  );
}
