import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import { listConfigEdits } from '../configEdits';
import { formatChangeTitle } from '../objectChanges';
import { formatVrfKeyword, indentLines, joinKeywords } from '../shared/commandText';
import { assessAaaImpact } from './impactRules';
import { iosxeAaaPlanner } from './iosxe';
import { type AaaChanges, listAaaChanges } from './listAaaChanges';
import { nxosAaaPlanner } from './nxos';
import { isGroupUsed, isServerUsed } from './references';
import { findAaaRefusal } from './refusals';
import { type AaaConfig, type AaaServer, PROTOCOL_KEYWORDS } from './schema';

function formatBlock(heading: string, lines: (string | null)[]): string[] {
  return [heading, ...indentLines(lines.filter((line) => line !== null))];
}

function formatServer({
  protocol,
  name,
  host,
  key,
  port,
  accountingPort,
  timeoutSeconds,
}: AaaServer): string[] {
  return formatBlock(`${protocol} server ${name}`, [
    host === name ? null : `address ${host}`,
    `port ${port}`,
    accountingPort === null ? null : `acct-port ${accountingPort}`,
    key && `key ${key.secret}`,
    timeoutSeconds === null ? null : `timeout ${timeoutSeconds}`,
  ]);
}

function getObjectName({
  users: [user],
  servers: [server],
  groups: [group],
  methodLists: [list],
}: AaaChanges): string {
  if (user) return t('managementAreas.aaa.userName', { name: user.key });
  if (group) return t('managementAreas.aaa.groupName', { name: group.key });
  if (list) return t('managementAreas.aaa.listName', { name: list.key });
  return t('managementAreas.aaa.serverName', { name: (server?.before ?? server?.after)?.name ?? '' });
}

/** Any method list counts, because the lines and the HTTP server that use a list are not read. */
function affectsLogin(
  { servers, groups, methodLists, enablesNewModel }: AaaChanges,
  config: AaaConfig,
): boolean {
  return (
    enablesNewModel ||
    methodLists.length > 0 ||
    groups.some(({ key }) => isGroupUsed(config, key)) ||
    servers
      .flatMap(({ before, after }) => before ?? after ?? [])
      .some((server) => isServerUsed(config, server))
  );
}

export const aaaArea: ConfigArea<AaaConfig> = {
  id: 'aaa',
  nxos: nxosAaaPlanner,
  iosxe: iosxeAaaPlanner,
  findRefusal: findAaaRefusal,
  assessImpact: assessAaaImpact,

  formatConfig: ({ users, servers, groups, methodLists }) => [
    ...Object.entries(users).map(([username, { password, roles, privilege }]) =>
      joinKeywords(
        `username ${username}`,
        password && `password ${password.secret}`,
        privilege !== null && `privilege ${privilege}`,
        ...roles.map((role) => `role ${role}`),
      ),
    ),
    ...Object.values(servers).flatMap(formatServer),
    ...Object.entries(groups).flatMap(([name, { protocol, serverNames, vrfName, sourceInterface }]) =>
      formatBlock(`aaa group server ${PROTOCOL_KEYWORDS[protocol]} ${name}`, [
        ...serverNames.map((serverName) => `server ${serverName}`),
        formatVrfKeyword(vrfName),
        sourceInterface && `source-interface ${sourceInterface}`,
      ]),
    ),
    ...Object.entries(methodLists).map(
      ([name, methods]) => `aaa authentication login ${name} ${methods.join(' ')}`,
    ),
  ],

  describeChange(currentConfig, desiredConfig) {
    const edits = listConfigEdits(currentConfig, desiredConfig);
    const changes = listAaaChanges(currentConfig, desiredConfig);
    const objectName = getObjectName(changes);
    return {
      title: formatChangeTitle(edits, objectName),
      objectName,
      isDestructive: edits.some(({ after }) => after === undefined),
      scope: {
        usernames: changes.users.map(({ key }) => key),
        affectsLogin: affectsLogin(changes, currentConfig),
      },
    };
  },
};
