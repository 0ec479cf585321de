import Cable from 'lucide-react-native/icons/cable';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { usePortChannels } from '../../hooks/usePortChannels';
import { formatInterfaceNames } from '../../lib/config/impactText';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { PortChannel } from '../../lib/model/interfaces';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { ResourceListScreen } from '../shared/ResourceListScreen';

function getSearchFields({ name, members }: PortChannel) {
  return [name, ...members.map(({ interfaceName }) => interfaceName)];
}

function renderRow(channel: PortChannel) {
  return <ChannelRow channel={channel} />;
}

export function PortChannelAreaScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const query = usePortChannels();
  const addAction = {
    label: t('portAreas.channel.add'),
    icon: Plus,
    onPress: () => openEditor('PortChannelForm', {}),
  };
  return (
    <ResourceListScreen
      title={t('portAreas.channel.title')}
      query={query}
      rows={query.data}
      getKey={({ name }) => name}
      getSearchFields={getSearchFields}
      renderRow={renderRow}
      searchPlaceholder={t('portAreas.channel.searchPlaceholder')}
      actions={<IconButton {...addAction} />}
      emptyState={
        <EmptyState
          icon={Cable}
          title={t('portAreas.channel.emptyTitle')}
          detail={t('portAreas.channel.emptyDetail')}
          action={addAction}
        />
      }
    />
  );
}

function ChannelRow({ channel: { id, name, isUp, members } }: { channel: PortChannel }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const memberCount = members.length;
  const bundledCount = members.filter(({ state }) => state === 'bundled').length;
  const degradedTone = isUp ? 'warning' : 'danger';
  return (
    <ListRow
      icon={Cable}
      title={abbreviateInterfaceName(name)}
      isTitleMono
      subtitle={
        formatInterfaceNames(members.map(({ interfaceName }) => interfaceName)) ||
        t('portAreas.channel.noMembers')
      }
      trailing={
        memberCount > 0 && (
          <Pill
            label={t('portAreas.channel.bundledCount', { bundledCount, memberCount })}
            tone={bundledCount === memberCount ? 'success' : degradedTone}
          />
        )
      }
      hasChevron
      onPress={() => openEditor('PortChannelForm', { channelId: id })}
    />
  );
}
