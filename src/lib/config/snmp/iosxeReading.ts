import { readVrfName, requireString } from '../../drivers/iosxe/parsers/leafValues';
import {
  getMember,
  readNumber,
  readRows,
  readString,
  type ReplyObject,
  requireObject,
} from '../../drivers/replyValues';
import { STORED_SECRET } from '../../model/secret';
import { readUnprefixedMembers } from '../shared/iosxe/leaves';
import { formatNativeLines, keepLeaves } from '../shared/unmodelledOptions';
import { getCommunityRevision, numberCommunities } from './communities';
import { indexTrapHosts } from './indexTrapHosts';
import {
  type CommunityString,
  DEFAULT_TRAP_PORT,
  SECURITY_LEVELS,
  SNMP_VERSIONS,
  type SnmpCommunity,
  type SnmpConfig,
  type SnmpUser,
  type TrapHost,
} from './schema';

/** Offered to a switch's first user. A group without views can read everything and write nothing. */
const READ_ONLY_GROUP_NAME = 'READ-ONLY';

function parseCommunityString(name: unknown, encryption: unknown): CommunityString {
  const encryptionType = readString(encryption) ?? '0';
  return { secret: requireString(name, 'The community'), ...(encryptionType !== '0' && { encryptionType }) };
}

/** `RO` and `RW` are the leaves of the list that preceded 17.3. */
function parseCommunity({
  name,
  encryption,
  permission,
  RO,
  RW,
  'access-list-name': aclName,
  ...otherLeaves
}: ReplyObject): SnmpCommunity {
  return {
    string: parseCommunityString(name, encryption),
    access: permission === 'rw' || RW ? 'rw' : 'ro',
    aclName: readString(aclName),
    ...keepLeaves(otherLeaves),
  };
}

function parseUser({ username, grpname, v3 }: ReplyObject): [string, SnmpUser] {
  const auth = getMember(v3, 'auth-config') ?? getMember(v3, 'encrypted', 'auth-config');
  const [cipherName, cipher] =
    Object.entries(requireObject(getMember(auth, 'priv-config') ?? {}, 'priv-config'))[0] ?? [];
  const sha2Length = readString(getMember(auth, 'sha-2'));
  const aesLength = readString(getMember(cipher, 'algorithm'));
  const acls = getMember(cipher ?? auth, 'access-config');
  const user = {
    groupName: requireString(grpname, 'user/names/grpname'),
    authAlgorithm: sha2Length ? `sha-${sha2Length}` : readString(getMember(auth, 'algorithm')),
    authPassword: auth ? STORED_SECRET : null,
    privacyAlgorithm: aesLength ? `aes-${aesLength}` : (cipherName ?? null),
    privacyPassword: cipher ? STORED_SECRET : null,
    ...keepLeaves(acls ? { 'access-config': acls } : {}),
  };
  return [requireString(username, 'user/names/username'), user];
}

function parseHost(row: ReplyObject): [string, TrapHost] {
  const {
    'ip-address': host,
    'community-or-user': name,
    'udp-port': port,
    'security-level': levelText,
    version: versionText,
    vrf,
    informs,
    traps,
    encryption,
    ...otherLeaves
  } = row;
  const version = SNMP_VERSIONS.find((candidate) => candidate === readString(versionText)) ?? '1';
  const securityLevel = SECURITY_LEVELS.find((level) => level === levelText) ?? 'noauth';
  const trapHost = {
    version,
    community: version === '3' ? null : parseCommunityString(name, encryption),
    user: version === '3' ? { username: requireString(name, 'community-or-user'), securityLevel } : null,
    usesInforms: informs !== undefined,
    port: readNumber(port) ?? DEFAULT_TRAP_PORT,
    vrfName: readVrfName(vrf),
    ...keepLeaves(otherLeaves),
  };
  return [requireString(host, 'ip-address'), trapHost];
}

function parseGroups(groupList: unknown): SnmpConfig['context']['groups'] {
  const groups = readRows(groupList, 'group').flatMap(({ id, v3 }) => {
    if (!v3) return [];
    const levels = readRows(
      getMember(v3, 'security-level-list-config') ?? getMember(v3, 'security-level-list'),
      'group/v3',
    );
    const requiresPrivacy = levels.length > 0 && levels.every((level) => level['security-level'] === 'priv');
    return { name: requireString(id, 'group/id'), requiresPrivacy };
  });
  return groups.length > 0 ? groups : [{ name: READ_ONLY_GROUP_NAME, isMissing: true }];
}

export function parseIosxeSnmpConfig(snmpNode: unknown, standardAcls: unknown): SnmpConfig {
  const {
    location,
    contact,
    user,
    enable,
    community: oldCommunityList,
    'community-config': communityList = oldCommunityList,
    host: oldHostList,
    'host-config': hostLists,
    ...otherNodes
  } = readUnprefixedMembers(snmpNode, 'snmp-server');
  const byNumber = numberCommunities(readRows(communityList, 'community-config').map(parseCommunity));
  const hostRows = (hostLists ? Object.values(hostLists) : [oldHostList]).flatMap((list) =>
    readRows(list, 'A trap host list'),
  );
  const { hosts, unmodelledHosts, unmodelledHostLines } = indexTrapHosts(hostRows.map(parseHost));
  return {
    settings: { location: readString(location), contact: readString(contact) },
    communities: { byNumber },
    users: Object.fromEntries(readRows(getMember(user, 'names'), 'user/names').map(parseUser)),
    hosts,
    context: {
      communityRevision: getCommunityRevision(byNumber),
      aclNames: readRows(standardAcls, 'standard').map(({ name }) => requireString(name, 'standard/name')),
      groups: parseGroups(otherNodes.group),
      privacyAlgorithms: ['aes-128', 'aes-192', 'aes-256'],
      accounts: null,
      hostOptions: [],
      areTrapsEnabled: getMember(enable, 'enable-choice', 'traps') !== undefined,
      unmodelledHosts,
      unmodelledLines: [...unmodelledHostLines, ...formatNativeLines(otherNodes)],
    },
  };
}
