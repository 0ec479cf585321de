import Cable from 'lucide-react-native/icons/cable';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePortChannels } from '../../hooks/usePortChannels';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { PortChannel } from '../../lib/model/interfaces';
import { describeChannel, getChannelHealth, portChannelTable } from '../../lib/tables/portChannelTable';
import type { RouteProps } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { MEMBER_TONES } from '../shared/portTones';
import { EditInterfaceButton } from './editButtons';
import { InterfaceLinkRow } from './linkRows';
import { type RowSheetProps, type TableRowProps, TableScreen } from './TableScreen';

const HEALTH_TONES = { up: 'success', degraded: 'warning', down: 'danger', unknown: 'muted' } as const;

function renderRow({ row: channel, onPress }: TableRowProps<PortChannel>) {
  return (
    <ListRow
      icon={Cable}
      iconTone={HEALTH_TONES[getChannelHealth(channel)]}
      title={abbreviateInterfaceName(channel.name)}
      isTitleMono
      subtitle={describeChannel(channel)}
      trailing={<HealthPill channel={channel} />}
      onPress={onPress}
    >
      {channel.members.length > 0 && (
        <Text variant="footnote" tone="muted" isMono numberOfLines={1}>
          {channel.members.map(({ interfaceName }) => abbreviateInterfaceName(interfaceName)).join(' ')}
        </Text>
      )}
    </ListRow>
  );
}

function getSheetProps(channel: PortChannel): RowSheetProps {
  return {
    title: channel.name,
    isTitleMono: true,
    subtitle: describeChannel(channel),
    accessory: <HealthPill channel={channel} />,
    footer: <EditInterfaceButton interfaceName={channel.name} />,
    children: <ChannelDetails channel={channel} />,
  };
}

export function PortChannelsScreen({ route }: RouteProps<'PortChannels'>) {
  const { t } = useTranslation();
  const query = usePortChannels();
  return (
    <TableScreen
      title={t('tables.portChannels.title')}
      table={portChannelTable}
      query={query}
      rows={query.data}
      rowCountText={t('tables.portChannels.count', { count: query.data?.length ?? 0 })}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="portchannel"
      searchPlaceholder={t('tables.portChannels.searchPlaceholder')}
      initialSearchText={route.params?.searchText}
      emptyState={
        <EmptyState
          icon={Cable}
          title={t('tables.portChannels.emptyTitle')}
          detail={t('tables.portChannels.emptyDetail')}
        />
      }
    />
  );
}

function HealthPill({ channel }: { channel: PortChannel }) {
  const { t } = useTranslation();
  const health = getChannelHealth(channel);
  return <Pill label={t(`tables.portChannels.health.${health}`)} tone={HEALTH_TONES[health]} />;
}

function ChannelDetails({ channel: { name, members } }: { channel: PortChannel }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <RowGroup>
        <InterfaceLinkRow label={t('tables.fields.interface')} interfaceName={name} />
      </RowGroup>
      {members.length > 0 && (
        <Section title={t('tables.portChannels.members')}>
          <RowGroup>
            {members.map(({ interfaceName, state }) => (
              <ListRow
                key={interfaceName}
                icon={EthernetPort}
                iconTone={MEMBER_TONES[state]}
                title={abbreviateInterfaceName(interfaceName)}
                isTitleMono
                trailing={
                  <Pill label={t(`portDetail.switching.memberStates.${state}`)} tone={MEMBER_TONES[state]} />
                }
                hasChevron
                onPress={() => navigation.push('InterfaceDetail', { interfaceName })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
