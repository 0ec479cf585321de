import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import { readInterfaceName } from '../../drivers/nxos/nxosValues';
import { redactConfigText } from '../../drivers/redactConfigText';
import { readNumber } from '../../drivers/replyValues';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { STORED_SECRET } from '../../model/secret';
import { indentLines } from '../shared/commandText';
import { parseEnabledFeatures } from '../shared/nxos/features';
import {
  type AaaConfig,
  type AaaServer,
  DEFAULT_LIST_NAME,
  formatGroupMethod,
  getServerKey,
  LOCAL_METHOD,
  type LocalUser,
  type ServerGroup,
  STANDARD_PORTS,
} from './schema';

const USER_PATTERN = /^username (\S+)(?: password \d+ (\S+))?(?: +expire \S+)? +role (\S+)/;
const SERVER_PATTERN = /^(tacacs|radius)-server host (\S+)(?! test )( .*)?$/;
const KEY_PATTERN = / key \d (?:"[^"]*"|\S+)/;
const GROUP_PATTERN = /^aaa group server (tacacs\+|radius) (\S+)$/;
const METHOD_LIST_PATTERN = /^aaa authentication login (default|console) (?!fallback )(.+)$/;
const NO_FALLBACK_PATTERN = /^no aaa authentication login (default|console) fallback error local$/;

/** The first line of an account holds its password, where `!` means none. Each further role has its own line. */
export function parseNxosUsers(nodes: ConfigNode[]): AaaConfig['users'] {
  const users = new Map<string, LocalUser>();
  for (const {
    groups: [username = '', passwordHash = '!', role = ''],
  } of matchNodes(nodes, USER_PATTERN)) {
    const { password = null, roles = [] } = users.get(username) ?? {};
    users.set(username, {
      password: passwordHash === '!' ? password : STORED_SECRET,
      roles: [...roles, role].sort(),
      privilege: null,
    });
  }
  return Object.fromEntries(users);
}

/** The least privileged built-in role comes first. */
export function parseRoleNames(nodes: ConfigNode[]): string[] {
  const definedNames = matchNodes(nodes, /^role name (\S+)$/).flatMap(({ groups }) => groups);
  const assignedNames = Object.values(parseNxosUsers(nodes)).flatMap(({ roles }) => roles);
  return [...new Set(['network-operator', 'network-admin', ...definedNames, ...assignedNames])];
}

function parseServer([keyword, host = '', options = '']: string[]): AaaServer {
  const protocol = keyword === 'radius' ? 'radius' : 'tacacs';
  const readOption = (pattern: RegExp) => readNumber(pattern.exec(options.replace(KEY_PATTERN, ''))?.[1]);
  return {
    protocol,
    name: host,
    host,
    key: KEY_PATTERN.test(options) ? STORED_SECRET : null,
    port: readOption(/ (?:auth-)?port (\d+)/) ?? STANDARD_PORTS[protocol],
    accountingPort:
      protocol === 'radius' ? (readOption(/ acct-port (\d+)/) ?? STANDARD_PORTS.accounting) : null,
    timeoutSeconds: readOption(/ timeout (\d+)/),
  };
}

function parseGroup(keyword: string | undefined, lines: ConfigNode[]): ServerGroup {
  return {
    protocol: keyword === 'radius' ? 'radius' : 'tacacs',
    serverNames: matchNodes(lines, /^server (\S+)$/).flatMap(({ groups }) => groups),
    vrfName: findValue(lines, 'use-vrf') ?? DEFAULT_VRF_NAME,
    sourceInterface: readInterfaceName(findValue(lines, 'source-interface')),
  };
}

/** After its groups, a list falls back to local accounts unless that is switched off. */
function parseMethods(text: string, isFallbackDisabled: boolean): string[] {
  const words = text.replace(/^group /, '').split(/ +/);
  const isKeyword = (word: string) => word === LOCAL_METHOD || word === 'none';
  const methods = words.map((word) => (isKeyword(word) ? word : formatGroupMethod(word)));
  return isFallbackDisabled || words.some(isKeyword) ? methods : [...methods, LOCAL_METHOD];
}

function listUnmodelledLines(nodes: ConfigNode[]): string[] {
  const modelledPatterns = [
    USER_PATTERN,
    SERVER_PATTERN,
    GROUP_PATTERN,
    METHOD_LIST_PATTERN,
    NO_FALLBACK_PATTERN,
  ];
  return matchNodes(nodes, /^(no )?(aaa|username|tacacs\+|radius|(tacacs|radius)-server|ip (tacacs|radius)) /)
    .flatMap(({ line, children }) => {
      const isModelled = modelledPatterns.some((pattern) => pattern.test(line));
      const otherChildren = isModelled
        ? matchNodes(children, /^(?!server |use-vrf |source-interface )/)
        : children;
      return isModelled && otherChildren.length === 0
        ? []
        : [line, ...indentLines(otherChildren.map((child) => child.line))];
    })
    .map(redactConfigText);
}

export function parseNxosAaaConfig(nodes: ConfigNode[]): AaaConfig {
  const servers = matchNodes(nodes, SERVER_PATTERN).map(({ groups }) => parseServer(groups));
  const fallbackDisabledListNames = matchNodes(nodes, NO_FALLBACK_PATTERN).flatMap(({ groups }) => groups);
  const methodLists = matchNodes(nodes, METHOD_LIST_PATTERN).map(
    ({ groups: [name = '', text = ''] }) =>
      [name, parseMethods(text, fallbackDisabledListNames.includes(name))] as const,
  );
  const otherGroupUses = matchNodes(nodes, /^aaa (?!authentication login ).* group (.+)$/);
  return {
    users: parseNxosUsers(nodes),
    servers: Object.fromEntries(servers.map((server) => [getServerKey(server), server])),
    groups: Object.fromEntries(
      matchNodes(nodes, GROUP_PATTERN).map(({ groups: [keyword, name = ''], children }) => [
        name,
        parseGroup(keyword, children),
      ]),
    ),
    methodLists: { [DEFAULT_LIST_NAME]: [LOCAL_METHOD], ...Object.fromEntries(methodLists) },
    context: {
      roleNames: parseRoleNames(nodes),
      fixedUsernames: ['admin'],
      reversiblePasswordUsernames: [],
      hasServerNames: false,
      maxTimeoutSeconds: 60,
      builtInProtocols: ['radius'],
      otherUsedGroupNames: otherGroupUses.flatMap(({ groups: [names = ''] }) => names.split(' ')),
      allowedListNames: [DEFAULT_LIST_NAME, 'console'],
      allowsAnyMethodOrder: false,
      fallbackDisabledListNames,
      enabledFeatures: parseEnabledFeatures(nodes),
      needsNewModel: false,
      isAuthorisationLocal: false,
      unmodelledLines: listUnmodelledLines(nodes),
    },
  };
}
