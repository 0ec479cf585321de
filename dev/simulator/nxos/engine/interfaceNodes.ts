import { expandInterfaceName } from '../../../../src/lib/model/interfaceName';
import { CliError, INVALID_RANGE } from './cliError';
import { getValue, listChildren, type ConfigNode } from './configTree';

export function listInterfaceNodes(root: ConfigNode): ConfigNode[] {
  return listChildren(root, 'interface ').filter(({ rule }) => rule?.declaredType);
}

/** Accepts any spelling of the name, and refuses the command when there is no such interface. */
export function requireInterfaceNode(root: ConfigNode, name: string): ConfigNode {
  const node = root.children.get(`interface ${expandInterfaceName(name, 'nxos')}`);
  if (!node) throw new CliError(INVALID_RANGE);
  return node;
}

export function getInterfaceName(node: ConfigNode): string {
  return node.text.slice('interface '.length);
}

export function isSwitched(node: ConfigNode): boolean {
  return Boolean(node.rule?.declaredType?.isSwitchable) && !node.children.has('switchport');
}

export function isShutdownByDefault(node: ConfigNode): boolean {
  const type = node.rule?.declaredType;
  const isRoutedPort = type?.isPhysical && type.isSwitchable && !isSwitched(node);
  return Boolean(type?.isShutdownByDefault || isRoutedPort);
}

export function isShutdown(node: ConfigNode): boolean {
  const line = node.children.get('shutdown');
  return line ? line.text === 'shutdown' : isShutdownByDefault(node);
}

export function getChannelName(node: ConfigNode): string | null {
  const channelGroup = getValue(node, 'channel-group');
  return channelGroup ? `port-channel${parseInt(channelGroup, 10)}` : null;
}

export function listMemberNodes(root: ConfigNode, channelNode: ConfigNode): ConfigNode[] {
  const channelName = getInterfaceName(channelNode);
  if (!channelName.startsWith('port-channel')) return [];
  return listInterfaceNodes(root).filter((node) => getChannelName(node) === channelName);
}
