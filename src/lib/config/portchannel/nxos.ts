import type { CliCommand } from '../../drivers/operation';
import type { NxosPlanner } from '../ConfigArea';
import { readNxosInterfaces } from '../interface/nxosReading';
import { planFeatures } from '../shared/nxos/features';
import { planMode } from '../shared/nxos/planning';
import { type ChannelChange, listChannelChanges } from './channelChanges';
import { createPortChannelConfig, type PortChannelConfig } from './schema';

/** The first `channel-group` creates the channel with that port's settings, and `force` copies them to a port. */
function planChannel({ id, name, isCreated, isDeleted, joiningMembers }: ChannelChange): CliCommand[] {
  if (isDeleted) return [`no interface ${name}`];
  if (isCreated && joiningMembers.length === 0) return [`interface ${name}`];
  return joiningMembers.flatMap((member) =>
    planMode(`interface ${member.name}`, [
      `channel-group ${id}${member.mismatchedFields.length > 0 ? ' force' : ''} mode ${member.mode}`,
    ]),
  );
}

export const nxosPortChannelPlanner: NxosPlanner<PortChannelConfig> = {
  async readConfig(reader) {
    const { interfaces, enabledFeatures } = await readNxosInterfaces(reader);
    return createPortChannelConfig(interfaces, {
      namePrefix: 'port-channel',
      maxChannelId: 4096,
      enabledFeatures,
    });
  },

  planChange(currentConfig, desiredConfig) {
    const changes = listChannelChanges(currentConfig, desiredConfig);
    const needsLacp = changes.some(({ joiningMembers }) => joiningMembers.some(({ mode }) => mode !== 'on'));
    return [
      ...planFeatures(currentConfig.context.enabledFeatures, needsLacp ? ['lacp'] : []),
      ...changes
        .flatMap(({ leavingNames }) => leavingNames)
        .flatMap((name) => planMode(`interface ${name}`, ['no channel-group'])),
      ...changes.flatMap(planChannel),
    ];
  },
};
