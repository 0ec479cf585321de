import type { CliCommand } from '../../drivers/operation';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { NxosPlanner } from '../ConfigArea';
import type { ObjectChange } from '../objectChanges';
import { indentLines, joinKeywords } from '../shared/commandText';
import { planFeatures } from '../shared/nxos/features';
import { planFlag, planValue } from '../shared/nxos/planning';
import { listAaaChanges } from './listAaaChanges';
import { listMemberSteps } from './memberSteps';
import { parseNxosAaaConfig } from './nxosReading';
import {
  type AaaConfig,
  type AaaServer,
  getChangedSecret,
  getMethodGroupName,
  LOCAL_METHOD,
  type LocalUser,
  PROTOCOL_KEYWORDS,
  type ServerGroup,
  STANDARD_PORTS,
} from './schema';

/** Roles are added before others are removed, because an account must keep one. */
function planUser({ key: username, before, after }: ObjectChange<LocalUser>): CliCommand[] {
  const keywords = `username ${username}`;
  if (!after) return [`no ${keywords}`];
  const currentRoles = before?.roles ?? [];
  const [firstRole, ...otherRoles] = after.roles.filter((role) => !currentRoles.includes(role));
  const password = getChangedSecret(before?.password, after.password);
  // A new account without a role on its first line would also get network-operator.
  const options = joinKeywords(password && `password 0 ${password}`, firstRole && `role ${firstRole}`);
  return [
    ...(options ? [`${keywords} ${options}`] : []),
    ...otherRoles.map((role) => `${keywords} role ${role}`),
    ...currentRoles
      .filter((role) => !after.roles.includes(role))
      .map((role) => `no ${keywords} role ${role}`),
  ];
}

function formatServerKeywords({ protocol, host }: AaaServer): string {
  return `${protocol}-server host ${host}`;
}

/** A repeated command changes only the options that it names. */
function planServer({ before, after }: ObjectChange<AaaServer>): CliCommand[] {
  if (!after) return before ? [`no ${formatServerKeywords(before)}`] : [];
  const { protocol, port, accountingPort, timeoutSeconds } = after;
  const key = getChangedSecret(before?.key, after.key);
  const options = joinKeywords(
    key && `key 0 ${key}`,
    port !== (before?.port ?? STANDARD_PORTS[protocol]) &&
      `${protocol === 'radius' ? 'auth-port' : 'port'} ${port}`,
    accountingPort !== null &&
      accountingPort !== (before?.accountingPort ?? STANDARD_PORTS.accounting) &&
      `acct-port ${accountingPort}`,
    timeoutSeconds !== null && timeoutSeconds !== before?.timeoutSeconds && `timeout ${timeoutSeconds}`,
  );
  const commands = options || !before ? [joinKeywords(formatServerKeywords(after), options)] : [];
  if (before?.timeoutSeconds && timeoutSeconds === null)
    commands.push(`no ${formatServerKeywords(after)} timeout ${before.timeoutSeconds}`);
  return commands;
}

function planGroup({ key: name, before, after }: ObjectChange<ServerGroup>): CliCommand[] {
  const formatMode = ({ protocol }: ServerGroup) => `aaa group server ${PROTOCOL_KEYWORDS[protocol]} ${name}`;
  if (!after) return before ? [`no ${formatMode(before)}`] : [];
  const { serverNames = [], vrfName = DEFAULT_VRF_NAME, sourceInterface = null } = before ?? {};
  const subcommands = listMemberSteps(serverNames, after.serverNames).map(({ action, serverName }) =>
    action === 'add' ? `server ${serverName}` : `no server ${serverName}`,
  );
  if (after.vrfName !== vrfName)
    subcommands.push(
      after.vrfName === DEFAULT_VRF_NAME ? `no use-vrf ${vrfName}` : `use-vrf ${after.vrfName}`,
    );
  subcommands.push(...planValue('source-interface', sourceInterface, after.sourceInterface));
  return [formatMode(after), ...indentLines(subcommands)];
}

/** After groups, the local fallback is a command of its own. */
function formatMethods(methods: string[]): string {
  const groupNames = methods.flatMap((method) => getMethodGroupName(method) ?? []);
  return groupNames.length === 0
    ? methods.join(' ')
    : joinKeywords('group', ...groupNames, methods.includes('none') && 'none');
}

function planMethodList(
  { key: name, before = [], after }: ObjectChange<string[]>,
  { context }: AaaConfig,
): CliCommand[] {
  const keywords = `aaa authentication login ${name}`;
  if (!after) return [`no ${keywords} ${formatMethods(before)}`];
  const hadFallback = !context.fallbackDisabledListNames.includes(name);
  const hasFallback = after.includes('none') ? hadFallback : after.includes(LOCAL_METHOD);
  const listCommand = `${keywords} ${formatMethods(after)}`;
  const fallbackCommands = planFlag(`${keywords} fallback error local`, hadFallback, hasFallback);
  // If the second command is refused, the fallback is on.
  return hasFallback ? [...fallbackCommands, listCommand] : [listCommand, ...fallbackCommands];
}

export const nxosAaaPlanner: NxosPlanner<AaaConfig> = {
  readConfig: async (reader) => parseNxosAaaConfig(await reader.readRunningConfig()),

  planChange(currentConfig, desiredConfig) {
    const { users, servers, groups, methodLists } = listAaaChanges(currentConfig, desiredConfig);
    const usesTacacs = [...servers, ...groups].some(({ after }) => after?.protocol === 'tacacs');
    return [
      ...planFeatures(currentConfig.context.enabledFeatures, usesTacacs ? ['tacacs+'] : []),
      ...users.flatMap(planUser),
      ...servers.flatMap(planServer),
      ...groups.flatMap(planGroup),
      ...methodLists.flatMap((change) => planMethodList(change, currentConfig)),
    ];
  },
};
