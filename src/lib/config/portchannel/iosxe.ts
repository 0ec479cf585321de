import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import type { IosxePlanner } from '../ConfigArea';
import { NODES } from '../interface/iosxeModel';
import { planInterfacePatch, planIosxeInterfaces, planNodeDeletion } from '../interface/iosxePlanning';
import { parseIosxeInterfaces } from '../interface/iosxeReading';
import { DEFAULT_SETTINGS, type InterfaceSettings, pickSettings } from '../interface/schema';
import type { ObjectChange } from '../objectChanges';
import { type ChannelChange, listChannelChanges, MATCHED_FIELDS } from './channelChanges';
import { createPortChannelConfig, type PortChannelConfig } from './schema';

/** IOS suspends a member that differs from its channel, so both are configured before the port joins. */
function listPreparations(change: ChannelChange): ObjectChange<InterfaceSettings>[] {
  const { name, isCreated, isDeleted, sharedSettings, joiningMembers } = change;
  if (isDeleted) return [{ key: name, before: sharedSettings }];
  const matchedSettings = pickSettings(sharedSettings, MATCHED_FIELDS);
  const newChannel: InterfaceSettings = {
    ...DEFAULT_SETTINGS,
    ...matchedSettings,
    ...pickSettings(sharedSettings, ['portType', 'bpduGuard']),
    speed: 'auto',
    duplex: 'auto',
  };
  if (joiningMembers.length === 0) newChannel.mode = 'dynamic auto';
  return [
    ...(isCreated ? [{ key: name, after: newChannel }] : []),
    ...joiningMembers.map((member) => ({
      key: member.name,
      before: member.settings,
      after: { ...member.settings, ...matchedSettings },
    })),
  ];
}

export const iosxePortChannelPlanner: IosxePlanner<PortChannelConfig> = {
  async readConfig(reader) {
    const [interfaceNode, release] = await Promise.all([
      reader.readNode(INTERFACE_CONFIG_PATH),
      reader.getRelease(),
    ]);
    return createPortChannelConfig(parseIosxeInterfaces(interfaceNode, release), {
      namePrefix: 'Port-channel',
      maxChannelId: 128,
      enabledFeatures: [],
    });
  },

  planChange(currentConfig, desiredConfig, release) {
    const changes = listChannelChanges(currentConfig, desiredConfig);
    const memberships = changes.flatMap(({ id, joiningMembers }) =>
      joiningMembers.map(({ name, mode }) => ({
        name,
        nodes: { [NODES.channelGroup]: { number: Number(id), mode } },
      })),
    );
    return [
      ...changes
        .flatMap(({ leavingNames }) => leavingNames)
        .map((name) => planNodeDeletion(name, NODES.channelGroup)),
      ...planIosxeInterfaces(changes.flatMap(listPreparations), { details: {}, legacyVrfNames: [] }, release),
      ...planInterfacePatch(memberships),
    ];
  },
};
