import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { sortNaturally } from '../../model/naturalSort';
import { DEFAULT_SETTINGS, type InterfaceSettings } from '../interface/schema';
import { listObjectChanges } from '../objectChanges';
import type { PortChannelConfig } from './schema';

/** The settings that every member must share. */
export const MATCHED_FIELDS = [
  'mode',
  'accessVlanId',
  'voiceVlanId',
  'nativeVlanId',
  'allowedVlans',
  'mtu',
  'speed',
  'duplex',
] as const;

export type ChannelChange = ReturnType<typeof listChannelChanges>[number];

/** A member whose mode changes both leaves and joins, because a channel cannot mix protocols. */
export function listChannelChanges(
  { channels, context }: PortChannelConfig,
  desiredConfig: PortChannelConfig,
) {
  const getSettings = (name = ''): InterfaceSettings => context.ports[name] ?? DEFAULT_SETTINGS;

  return listObjectChanges(channels, desiredConfig.channels).map(({ key: id, before, after }) => {
    const name = context.namePrefix + id;
    const [oldMembers, newMembers] = [before?.members ?? {}, after?.members ?? {}];
    const joiningEntries = sortNaturally(Object.entries(newMembers), ([memberName]) => memberName).filter(
      ([memberName, mode]) => oldMembers[memberName] !== mode,
    );
    // A new channel takes the settings of its first member.
    const referenceName = before ? name : (joiningEntries[0]?.[0] ?? name);
    // Only the members show the speed and duplex on both platforms.
    const { speed, duplex } = getSettings(Object.keys(oldMembers)[0] ?? referenceName);
    const sharedSettings = { ...getSettings(referenceName), speed, duplex };

    return {
      id,
      name,
      isCreated: !before,
      isDeleted: !after,
      referenceName,
      sharedSettings,
      leavingNames: Object.keys(oldMembers).filter(
        (memberName) => oldMembers[memberName] !== newMembers[memberName],
      ),
      joiningMembers: joiningEntries.map(([memberName, mode]) => {
        const settings = getSettings(memberName);
        const mismatchedFields = MATCHED_FIELDS.filter((field) => settings[field] !== sharedSettings[field]);
        const canTakeMode = (settings.mode === 'other') === (sharedSettings.mode === 'other');
        return { name: memberName, mode, settings, mismatchedFields, canTakeMode };
      }),
    };
  });
}

/** Names each joining port that differs from the channel, and how. */
export function describeMismatch({
  joiningMembers,
  referenceName,
}: ChannelChange): { title: string; detail: string } | null {
  const lines = joiningMembers
    .filter(({ mismatchedFields }) => mismatchedFields.length > 0)
    .map(({ name, mismatchedFields }) =>
      t('portAreas.channel.mismatchDetail', {
        name: abbreviateInterfaceName(name),
        fields: mismatchedFields.map((field) => t(`portAreas.channel.matchedFields.${field}`)).join(', '),
      }),
    );
  if (lines.length === 0) return null;
  return {
    title: t('portAreas.channel.mismatch', {
      count: lines.length,
      name: abbreviateInterfaceName(referenceName),
    }),
    detail: lines.join('\n'),
  };
}
