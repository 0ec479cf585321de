import { refuseIf } from '../engine/cliError';
import { cloneNode, getValue, isFeatureEnabled, listChildren, type ConfigNode } from '../engine/configTree';
import { getChannelName, listMemberNodes, requireInterfaceNode } from '../engine/interfaceNodes';
import type { ApplyContext, NxosModule, RuleContext } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates, type InterfaceState } from '../interfaceStates';
import { createNumberCheck } from './interfaces';

function listChannelWideLines(node: ConfigNode): ConfigNode[] {
  return listChildren(node).filter(({ rule }) => rule?.isChannelWide);
}

function formatChannelWideLines(node: ConfigNode): string {
  return listChannelWideLines(node)
    .map(({ text }) => text)
    .join('\n');
}

function copyChannelWideLines(source: ConfigNode, target: ConfigNode): void {
  for (const { key } of listChannelWideLines(target)) target.children.delete(key);
  for (const line of listChannelWideLines(source)) target.children.set(line.key, cloneNode(line));
}

function isLacpMember(node: ConfigNode): boolean {
  return getValue(node, 'channel-group')?.includes('mode') ?? false;
}

function validateMember({
  state: { config },
  parent,
  isNegated,
  values: [channelId, force, lacpMode],
}: RuleContext): void {
  if (isNegated) return;
  const channelName = `port-channel${channelId}`;
  const currentChannelName = getChannelName(parent) ?? channelName;
  refuseIf(
    lacpMode && !isFeatureEnabled(config, 'lacp'),
    "LACP process needs to be started before configuring 'active' or 'passive' mode",
  );
  refuseIf(currentChannelName !== channelName, `command failed: port already part of ${currentChannelName}`);

  const channel = config.children.get(`interface ${channelName}`);
  if (!channel) return;
  const hasOtherProtocol = listMemberNodes(config, channel).some(
    (member) => isLacpMember(member) !== Boolean(lacpMode),
  );
  refuseIf(hasOtherProtocol, 'command failed: port not compatible [port-channel mode]');
  refuseIf(
    !force && formatChannelWideLines(channel) !== formatChannelWideLines(parent),
    "command failed: port not compatible\n** You can use force option to override the port's parameters",
  );
}

function joinChannel({
  state: { config },
  parent,
  isNegated,
  runCommand,
  values: [channelId],
}: ApplyContext): void {
  if (isNegated) return;
  const channelName = `port-channel${channelId}`;
  const existingChannel = config.children.get(`interface ${channelName}`);
  if (existingChannel) return copyChannelWideLines(existingChannel, parent);
  runCommand(`interface ${channelName}`);
  copyChannelWideLines(parent, requireInterfaceNode(config, channelName));
}

function createChannelRow({ name, mode, isUp, members }: InterfaceState): object {
  return {
    group: name.slice('port-channel'.length),
    'port-channel': name,
    layer: mode === 'routed' ? 'R' : 'S',
    status: isUp ? 'U' : 'D',
    type: 'Eth',
    prtcl: members.some(({ node }) => isLacpMember(node)) ? 'LACP' : 'NONE',
    ...createTable(
      'member',
      members.map((member) => ({ port: member.name, 'port-status': member.isUp ? 'P' : 'D' })),
    ),
  };
}

export const portChannelsModule: NxosModule = {
  features: [{ name: 'lacp' }],
  interfaceTypes: [
    { prefix: 'port-channel', order: 20, isSwitchable: true, isValidNumber: createNumberCheck(1, 4096) },
  ],
  rules: [
    {
      mode: 'interface',
      interfaceTypes: ['Ethernet'],
      pattern: /^channel-group (\d+)( force)?(?: mode (?:on|(active|passive)))?$/,
      key: 'channel-group',
      ranges: [[1, 4096]],
      order: 80,
      validate: validateMember,
      normalize: ({ values: [channelId, , lacpMode] }) =>
        `channel-group ${channelId}${lacpMode && ` mode ${lacpMode}`}`,
      afterApply: joinChannel,
    },
  ],
  showCommands: [
    {
      pattern: /^show port-channel summary$/,
      getJson: ({ state }) =>
        createTable(
          'channel',
          readInterfaceStates(state)
            .filter(({ type }) => type === 'port-channel')
            .map(createChannelRow),
        ),
    },
  ],
  createInitialConfig: ({ interfaces }) =>
    interfaces.flatMap(({ name, channelGroupId }) =>
      channelGroupId
        ? ['feature lacp', `interface ${name}`, `channel-group ${channelGroupId} force mode active`]
        : [],
    ),
};
