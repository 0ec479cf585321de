import type { CliCommand } from '../../drivers/operation';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { joinKeywords } from '../shared/commandText';
import { planValue } from '../shared/nxos/planning';
import { listCommunityChanges } from './communities';
import { formatHostCommand, formatPortKeyword, formatUserCommand } from './formatConfig';
import { parseNxosSnmpConfig, ROLES_BY_ACCESS } from './nxosReading';
import type { SnmpCommunity, SnmpConfig, TrapHost } from './schema';

function planCommunity({ key: secret, before, after }: ObjectChange<SnmpCommunity>): CliCommand[] {
  const keywords = `snmp-server community ${secret}`;
  if (!after) return [`no ${keywords}`];
  const commands: CliCommand[] = [];
  if (after.access !== before?.access)
    commands.push(`${keywords} group ${ROLES_BY_ACCESS.get(after.access) ?? after.access}`);
  if (after.aclName && after.aclName !== before?.aclName)
    commands.push(joinKeywords(`${keywords} use-ipv4acl ${after.aclName}`, after.otherKeywords));
  if (before?.aclName && !after.aclName) commands.push(`no ${keywords} use-ipv4acl ${before.aclName}`);
  return commands;
}

function formatHostCommands(
  host: string,
  trapHost: TrapHost | undefined,
  { context }: SnmpConfig,
): CliCommand[] {
  if (!trapHost) return [];
  const { vrfName, port } = trapHost;
  const options = [
    ...(vrfName === DEFAULT_VRF_NAME ? [] : [`use-vrf ${vrfName}`]),
    ...context.hostOptions.filter((option) => option.host === host).map(({ keywords }) => keywords),
  ];
  return [
    formatHostCommand(host, trapHost),
    ...options.map((option) => joinKeywords(`snmp-server host ${host}`, option, formatPortKeyword(port))),
  ];
}

/** The option lines belong to the host's entry, so they are removed first and added last. */
function planHost(
  { key: host, before, after }: ObjectChange<TrapHost>,
  currentConfig: SnmpConfig,
): CliCommand[] {
  const removals = formatHostCommands(host, before, currentConfig).map((command) => `no ${command}`);
  return [...removals.reverse(), ...formatHostCommands(host, after, currentConfig)];
}

export const nxosSnmpPlanner: NxosPlanner<SnmpConfig> = {
  readConfig: async (reader) => parseNxosSnmpConfig(await reader.readRunningConfig()),

  planChange: (currentConfig, desiredConfig) => [
    ...planValue('snmp-server location', currentConfig.settings.location, desiredConfig.settings.location),
    ...planValue('snmp-server contact', currentConfig.settings.contact, desiredConfig.settings.contact),
    ...listCommunityChanges(currentConfig, desiredConfig).flatMap(planCommunity),
    ...listObjectChanges(currentConfig.users, desiredConfig.users).map(({ key: username, after }) =>
      after ? formatUserCommand(username, after) : `no snmp-server user ${username}`,
    ),
    ...listObjectChanges(currentConfig.hosts, desiredConfig.hosts).flatMap((change) =>
      planHost(change, currentConfig),
    ),
  ],
};
