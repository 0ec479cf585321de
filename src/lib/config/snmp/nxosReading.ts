import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import { redactConfigText } from '../../drivers/redactConfigText';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { STORED_SECRET } from '../../model/secret';
import { listAdministratorNames } from '../aaa/accountRules';
import { parseNxosUsers, parseRoleNames } from '../aaa/nxosReading';
import { keepKeywords } from '../shared/unmodelledOptions';
import { getCommunityRevision, numberCommunities } from './communities';
import { indexTrapHosts } from './indexTrapHosts';
import {
  DEFAULT_TRAP_PORT,
  SECURITY_LEVELS,
  SNMP_VERSIONS,
  type SnmpCommunity,
  type SnmpConfig,
  type SnmpUser,
  type TrapHost,
} from './schema';

export const ROLES_BY_ACCESS = new Map([
  ['ro', 'network-operator'],
  ['rw', 'network-admin'],
]);

const COMMUNITY_PATTERN = /^snmp-server community (\S+)((?: (?:group|use-\S*acl) \S+)*)$/;
const HOST_PATTERN =
  /^snmp-server host (\S+) (traps|informs) version (1|2c|3) (?:(auth|noauth|priv) )?(\S+)(?: +udp-port (\d+))?$/;
const HOST_VRF_PATTERN = /^snmp-server host (\S+) use-vrf (\S+)/;
const HOST_OPTION_PATTERN =
  /^snmp-server host (\S+) ((?:source-interface|filter-vrf) .+?)(?: +udp-port \d+)?$/;
/** A user with an `engineID` belongs to another SNMP engine, and does not match. */
const USER_PATTERN =
  /^snmp-server user (\S+)(?: (\S+))? auth (\S+) \S+(?: (priv)(?: (aes-\d+|des))? \S+)?(?: localized\w+)?$/;

/** The role and the ACLs of one community are on separate lines. */
function parseCommunities(nodes: ConfigNode[]): SnmpCommunity[] {
  const optionsByString = new Map<string, string>();
  for (const {
    groups: [secret = '', options = ''],
  } of matchNodes(nodes, COMMUNITY_PATTERN))
    optionsByString.set(secret, (optionsByString.get(secret) ?? '') + options);

  return Array.from(optionsByString, ([secret, options]) => {
    const role = / group (\S+)/.exec(options)?.[1];
    return {
      string: { secret },
      access: [...ROLES_BY_ACCESS].find(([, accessRole]) => accessRole === role)?.[0] ?? role ?? 'ro',
      aclName: / use-(?:ipv4)?acl (\S+)/.exec(options)?.[1] ?? null,
      ...keepKeywords(/use-ipv6acl \S+/.exec(options)?.[0] ?? ''),
    };
  });
}

function parseUser([
  username = '',
  groupName,
  authAlgorithm,
  privacyKeyword,
  privacyAlgorithm = 'des',
]: string[]): [string, SnmpUser] {
  const user = {
    groupName: groupName ?? null,
    authAlgorithm: authAlgorithm ?? null,
    authPassword: STORED_SECRET,
    privacyAlgorithm: privacyKeyword ? privacyAlgorithm : null,
    privacyPassword: privacyKeyword ? STORED_SECRET : null,
  };
  return [username, user];
}

function parseHosts(nodes: ConfigNode[]): [string, TrapHost][] {
  const vrfNames = new Map(
    matchNodes(nodes, HOST_VRF_PATTERN).map(({ groups: [host, vrfName] }) => [host, vrfName]),
  );
  return matchNodes(nodes, HOST_PATTERN).map(
    ({ groups: [host = '', type, versionText, levelText, name = '', port] }) => {
      const securityLevel = SECURITY_LEVELS.find((level) => level === levelText);
      const trapHost: TrapHost = {
        version: SNMP_VERSIONS.find((version) => version === versionText) ?? '1',
        community: securityLevel ? null : { secret: name },
        user: securityLevel ? { username: name, securityLevel } : null,
        usesInforms: type === 'informs',
        port: Number(port ?? DEFAULT_TRAP_PORT),
        vrfName: vrfNames.get(host) ?? DEFAULT_VRF_NAME,
      };
      return [host, trapHost];
    },
  );
}

export function parseNxosSnmpConfig(nodes: ConfigNode[]): SnmpConfig {
  const byNumber = numberCommunities(parseCommunities(nodes));
  const { hosts, unmodelledHosts, unmodelledHostLines } = indexTrapHosts(parseHosts(nodes));
  const accounts = parseNxosUsers(nodes);
  const modelledPatterns = [COMMUNITY_PATTERN, HOST_PATTERN, HOST_VRF_PATTERN, USER_PATTERN];
  const otherLines = matchNodes(nodes, /^(no )?snmp-server (?!location |contact |enable traps)/)
    .filter(({ line }) => !modelledPatterns.some((pattern) => pattern.test(line)))
    .map(({ line }) => redactConfigText(line));
  return {
    settings: {
      location: findValue(nodes, 'snmp-server location'),
      contact: findValue(nodes, 'snmp-server contact'),
    },
    communities: { byNumber },
    users: Object.fromEntries(matchNodes(nodes, USER_PATTERN).map(({ groups }) => parseUser(groups))),
    hosts,
    context: {
      communityRevision: getCommunityRevision(byNumber),
      aclNames: matchNodes(nodes, /^ip access-list (\S+)$/).flatMap(({ groups }) => groups),
      groups: parseRoleNames(nodes).map((name) => ({ name })),
      privacyAlgorithms: ['aes-128'],
      accounts: { usernames: Object.keys(accounts), administratorNames: listAdministratorNames(accounts) },
      areTrapsEnabled: true,
      hostOptions: matchNodes(nodes, HOST_OPTION_PATTERN).map(({ groups: [host = '', keywords = ''] }) => ({
        host,
        keywords,
      })),
      unmodelledHosts,
      unmodelledLines: [...unmodelledHostLines, ...otherLines],
    },
  };
}
