import { joinDetails } from '../format/joinDetails';
import { t } from '../i18n/i18n';
import type { PortChannel } from '../model/interfaces';
import { sortNaturally } from '../model/naturalSort';
import type { TableDefinition } from './TableDefinition';

/** A standby member is idle by design, so it does not degrade its port-channel. */
export function getChannelHealth({ isUp, members }: PortChannel): 'up' | 'degraded' | 'down' | 'unknown' {
  if (isUp === null) return 'unknown';
  if (!isUp) return 'down';
  const hasFailedMember = members.some(({ state }) => ['down', 'suspended', 'individual'].includes(state));
  return hasFailedMember ? 'degraded' : 'up';
}

export function describeChannel({ protocol, members }: PortChannel): string {
  const bundledCount = members.filter(({ state }) => state === 'bundled').length;
  return joinDetails(
    protocol && t(`tables.portChannels.protocols.${protocol}`),
    members.length > 0
      ? t('tables.portChannels.bundledCount', { bundledCount, memberCount: members.length })
      : t('tables.portChannels.noMembers'),
  );
}

export const portChannelTable: TableDefinition<PortChannel> = {
  tableName: 'port-channels',
  getKey: ({ name }) => name,
  sortRows: (channels) => sortNaturally(channels, ({ name }) => name),
  getSearchFields: (channel) => [
    channel.name,
    channel.protocol,
    getChannelHealth(channel),
    ...channel.members.map(({ interfaceName }) => interfaceName),
  ],
  listColumns: () => [
    { header: t('common.name'), getValue: ({ name }) => name },
    { header: t('common.status'), getValue: getChannelHealth },
    { header: t('tables.fields.protocol'), getValue: ({ protocol }) => protocol },
    {
      header: t('tables.portChannels.members'),
      getValue: ({ members }) =>
        members.map(({ interfaceName, state }) => `${interfaceName} ${state}`).join(', '),
    },
  ],
};
