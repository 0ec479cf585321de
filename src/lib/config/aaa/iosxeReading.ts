import { readVrfName, requireString } from '../../drivers/iosxe/parsers/leafValues';
import {
  getMember,
  isReplyObject,
  readNumber,
  readRows,
  readString,
  type ReplyObject,
  requireObject,
} from '../../drivers/replyValues';
import { STORED_SECRET } from '../../model/secret';
import { joinKeywords } from '../shared/commandText';
import { readInterfaceChoice } from '../shared/iosxe/interfaceChoice';
import { formatNativeLines } from '../shared/unmodelledOptions';
import {
  AAA_PROTOCOLS,
  type AaaConfig,
  type AaaProtocol,
  type AaaServer,
  DEFAULT_LIST_NAME,
  getServerKey,
  LOCAL_METHOD,
  type LocalUser,
  type ServerGroup,
} from './schema';

/** IOS still defaults to the ports that RADIUS used before its standard ones were assigned. */
const DEFAULT_PORTS = { tacacs: 49, radius: 1645, accounting: 1646 };
const DEFAULT_PRIVILEGE = 1;
export const GROUP_LIST_NAMES = { tacacs: 'tacacsplus', radius: 'radius' };

function parseUser({
  name,
  privilege,
  secret,
  password,
  'common-criteria-policy': policy,
}: ReplyObject): [string, LocalUser] {
  const user = {
    password: secret || password || policy ? STORED_SECRET : null,
    roles: [],
    privilege: readNumber(privilege) ?? DEFAULT_PRIVILEGE,
  };
  return [requireString(name, 'username/name'), user];
}

function parseServers(protocol: AaaProtocol, container: unknown): AaaServer[] {
  const list =
    getMember(container, 'Cisco-IOS-XE-aaa:server-ordered', 'server') ??
    getMember(container, 'Cisco-IOS-XE-aaa:server');
  return readRows(list, `${protocol}/server`).map((row) => {
    const address = requireObject(row.address ?? {}, 'server/address');
    return {
      protocol,
      name: requireString(row.name ?? row.id, 'The name of a server'),
      host: readString(address.ipv4 ?? address.ipv6 ?? address.fqdn) ?? '',
      key: row.key || row.pac ? STORED_SECRET : null,
      port: readNumber(row.port ?? address['auth-port']) ?? DEFAULT_PORTS[protocol],
      accountingPort:
        protocol === 'radius' ? (readNumber(address['acct-port']) ?? DEFAULT_PORTS.accounting) : null,
      timeoutSeconds: readNumber(row.timeout),
    };
  });
}

function parseGroup(protocol: AaaProtocol, { name, server, ip, ...otherNodes }: ReplyObject) {
  const { name: members, ...otherMembers } = requireObject(server ?? {}, 'group/server');
  const group: ServerGroup = {
    protocol,
    serverNames: readRows(members, 'server/name').map((member) => requireString(member.name, 'server/name')),
    vrfName: readVrfName(getMember(ip, 'vrf', 'forwarding')),
    sourceInterface: readInterfaceChoice(getMember(ip, protocol, 'source-interface')),
  };
  const outline = formatNativeLines({ group: [{ name, ...otherMembers, ...otherNodes }] });
  return {
    name: requireString(name, 'group/name'),
    group,
    unmodelledLines: outline.length > 1 ? outline : [],
  };
}

/** Each of `a1` to `a4` holds one leaf, such as `{ group: 'OPS' }` or `{ local: [null] }`. */
function parseMethodList({ name, a1, a2, a3, a4 }: ReplyObject): [string, string[]] {
  const leaves = [a1, a2, a3, a4].filter(isReplyObject).flatMap((method) => Object.entries(method));
  return [
    requireString(name, 'login/name'),
    leaves.map(([keyword, value]) => joinKeywords(keyword, readString(value))),
  ];
}

/** Every kind of method list names a server group in a leaf called `group`. */
function collectGroupNames(node: unknown): string[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([name, value]) =>
    name === 'group' && typeof value === 'string' ? value : collectGroupNames(value),
  );
}

/** `native` needs only its `username`, `aaa`, `tacacs` and `radius` members. */
export function parseIosxeAaaConfig(native: ReplyObject): AaaConfig {
  const {
    'Cisco-IOS-XE-aaa:new-model': newModel,
    'Cisco-IOS-XE-aaa:group': groupNode,
    'Cisco-IOS-XE-aaa:authentication': authentication,
    ...otherNodes
  } = requireObject(native.aaa ?? {}, 'aaa');
  const { login, ...otherAuthentication } = requireObject(authentication ?? {}, 'aaa/authentication');
  const userRows = readRows(native.username, 'username');
  const servers = AAA_PROTOCOLS.flatMap((protocol) => parseServers(protocol, native[protocol]));
  const groups = AAA_PROTOCOLS.flatMap((protocol) =>
    readRows(getMember(groupNode, 'server', GROUP_LIST_NAMES[protocol]), 'group/server').map((row) =>
      parseGroup(protocol, row),
    ),
  );
  return {
    users: Object.fromEntries(userRows.map(parseUser)),
    servers: Object.fromEntries(servers.map((server) => [getServerKey(server), server])),
    groups: Object.fromEntries(groups.map(({ name, group }) => [name, group])),
    methodLists: {
      [DEFAULT_LIST_NAME]: [LOCAL_METHOD],
      ...Object.fromEntries(readRows(login, 'login').map(parseMethodList)),
    },
    context: {
      roleNames: [],
      fixedUsernames: [],
      reversiblePasswordUsernames: userRows.flatMap(({ name, password }) => (password ? String(name) : [])),
      hasServerNames: true,
      maxTimeoutSeconds: 1000,
      builtInProtocols: [...AAA_PROTOCOLS],
      otherUsedGroupNames: collectGroupNames([otherAuthentication, otherNodes]),
      allowedListNames: null,
      allowsAnyMethodOrder: true,
      fallbackDisabledListNames: [],
      enabledFeatures: [],
      needsNewModel: newModel === undefined,
      isAuthorisationLocal:
        collectGroupNames(getMember(otherNodes, 'Cisco-IOS-XE-aaa:authorization', 'exec')).length === 0,
      unmodelledLines: [
        ...groups.flatMap(({ unmodelledLines }) => unmodelledLines),
        ...Object.entries(otherAuthentication).flatMap(([name, node]) =>
          formatNativeLines({ authentication: { [name]: node } }),
        ),
        ...formatNativeLines(otherNodes),
      ],
    },
  };
}
