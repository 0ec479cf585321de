import { z } from 'zod';
import { parseInterfaceConfigs } from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import { parseSwitchportConfigs } from '../../drivers/iosxe/parsers/parseSwitchports';
import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../drivers/nxos/NxosConfigReader';
import { parseSwitchports } from '../../drivers/nxos/parsers/parseSwitchports';
import type { ReplyObject } from '../../drivers/replyValues';
import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { Switchport } from '../../model/interfaces';

/** A switchport that is not a channel member. A member's settings belong to its port-channel. */
export interface Layer2Port<PortConfig> extends Pick<Switchport, 'interfaceName' | 'mode'> {
  config: PortConfig;
}

export const portNamesSchema = z.array(z.string()).min(1, t('layer2Areas.choosePorts'));

/** The configuration alone cannot tell: it hides the default layer, which differs between models. */
export async function readNxosPorts(reader: NxosConfigReader) {
  const [runningConfig, [switchportBody]] = await Promise.all([
    reader.readRunningConfig(),
    reader.readStructured(['show interface switchport']),
  ]);
  const modes = new Map(
    parseSwitchports(switchportBody).map(({ interfaceName, mode }) => [interfaceName, mode]),
  );
  const ports = matchNodes(runningConfig, /^interface (\S+)$/).flatMap(
    ({ groups: [interfaceName = ''], children }): Layer2Port<ConfigNode[]>[] => {
      const mode = modes.get(interfaceName);
      return mode && !findValue(children, 'channel-group') ? [{ interfaceName, mode, config: children }] : [];
    },
  );
  return { runningConfig, ports };
}

/** Parses `native/interface`. */
export function parseIosxePorts(interfaceNode: unknown): Layer2Port<ReplyObject>[] {
  return parseInterfaceConfigs(interfaceNode)
    .filter(({ config }) => !config['Cisco-IOS-XE-ethernet:channel-group'])
    .flatMap((port) => parseSwitchportConfigs([port]).map(({ mode }) => ({ ...port, mode })));
}

/** Keyed by interface name. A port for which `parsePort` returns null is omitted. */
export function indexPorts<PortConfig, Settings>(
  ports: Layer2Port<PortConfig>[],
  parsePort: (portConfig: PortConfig) => Settings | null,
): Record<string, Settings> {
  const entries = ports.map(({ interfaceName, config }) => [interfaceName, parsePort(config)]);
  return Object.fromEntries(entries.filter(([, settings]) => settings !== null));
}

export function listAccessPortNames(ports: Layer2Port<unknown>[]): string[] {
  return ports.filter(({ mode }) => mode === 'access').map(({ interfaceName }) => interfaceName);
}

/** Returns a copy of `config` in which each named port has `settings`. */
export function setPorts<Config extends { ports: Record<string, unknown> }>(
  config: Config,
  interfaceNames: string[],
  settings: Config['ports'][string],
): Config {
  const editedPorts = Object.fromEntries(interfaceNames.map((name) => [name, settings]));
  return { ...config, ports: { ...config.ports, ...editedPorts } };
}

/** `Eth1/5` or `3 ports`. */
export function formatPortsName(interfaceNames: string[]): string {
  const [firstName = ''] = interfaceNames;
  return interfaceNames.length === 1
    ? abbreviateInterfaceName(firstName)
    : t('layer2Areas.portCount', { count: interfaceNames.length });
}
