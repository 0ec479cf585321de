import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { EMPTY_LEAF, encodeUnion, planNativeLeaf, planNativeMerge, planPut } from '../shared/iosxe/planning';
import { listCommunityChanges } from './communities';
import { parseIosxeSnmpConfig } from './iosxeReading';
import {
  DEFAULT_TRAP_PORT,
  type SnmpCommunity,
  type SnmpConfig,
  type SnmpUser,
  type TrapHost,
} from './schema';

const SNMP_PATH = `${NATIVE_PATH}/snmp-server`;
const STANDARD_ACL_NAMES_PATH = `${NATIVE_PATH}/ip/access-list/Cisco-IOS-XE-acl:standard?fields=name`;

function getSnmpPath(nodePath: string): string {
  return `${SNMP_PATH}/Cisco-IOS-XE-snmp:${nodePath}`;
}

function planCommunity({ key: secret, before, after }: ObjectChange<SnmpCommunity>): RestconfWrite {
  const listPath = getSnmpPath('community-config');
  const path = `${listPath}=${encodeKeys(secret)}`;
  if (!after) return { method: 'DELETE', path };
  const { string, access, aclName, otherLeaves } = after;
  const entry = {
    name: secret,
    encryption: string.encryptionType,
    ...otherLeaves,
    permission: access,
    ...(aclName && { 'access-list-name': encodeUnion(aclName) }),
  };
  return before ? planPut(path, entry) : planNativeMerge(listPath, [entry]);
}

/** The user's ACLs belong to the innermost container. */
function formatAuthConfig({
  authAlgorithm,
  authPassword,
  privacyAlgorithm,
  privacyPassword,
  otherLeaves,
}: SnmpUser): object {
  const sha2Length = authAlgorithm?.split('-')[1];
  const aes = {
    algorithm: privacyAlgorithm?.split('-')[1],
    password: privacyPassword?.secret,
    ...otherLeaves,
  };
  return {
    ...(sha2Length ? { 'sha-2': sha2Length } : { algorithm: authAlgorithm }),
    password: authPassword?.secret,
    ...(privacyAlgorithm ? { 'priv-config': { aes } } : otherLeaves),
  };
}

function planUser({ key: username, before, after }: ObjectChange<SnmpUser>): RestconfWrite {
  const listPath = getSnmpPath('user/names');
  const path = `${listPath}=${encodeKeys(username, before?.groupName ?? '')}`;
  if (!after) return { method: 'DELETE', path };
  const entry = { username, grpname: after.groupName, v3: { 'auth-config': formatAuthConfig(after) } };
  return before ? planPut(path, entry) : planNativeMerge(listPath, [entry]);
}

function planMissingGroup(
  user: SnmpUser | undefined,
  { context }: SnmpConfig,
  release: IosxeRelease,
): RestconfWrite[] {
  if (!user || !context.groups.some(({ name, isMissing }) => isMissing && name === user.groupName)) return [];
  const listName = isReleaseAtLeast(release, 17, 15) ? 'security-level-list-config' : 'security-level-list';
  const levels = [{ 'security-level': user.privacyAlgorithm ? 'priv' : 'auth' }];
  return [planNativeMerge(getSnmpPath('group'), [{ id: user.groupName, v3: { [listName]: levels } }])];
}

/** A VRF and a port each add a key, and so select one of four lists. */
function locateHost(host: string, { vrfName, port, community, user }: TrapHost) {
  const hasVrf = vrfName !== DEFAULT_VRF_NAME;
  const hasPort = port !== DEFAULT_TRAP_PORT;
  return {
    listPath: getSnmpPath(`host-config/ip${hasVrf ? '-vrf' : ''}-community${hasPort ? '-port' : ''}`),
    keys: {
      'ip-address': host,
      ...(hasVrf && { vrf: vrfName }),
      'community-or-user': user?.username ?? community?.secret ?? '',
      ...(hasPort && { 'udp-port': port }),
    },
  };
}

function planHostRemoval(host: string, trapHost: TrapHost): RestconfWrite {
  const { listPath, keys } = locateHost(host, trapHost);
  return { method: 'DELETE', path: `${listPath}=${encodeKeys(...Object.values(keys))}` };
}

function planHostCreation(host: string, trapHost: TrapHost): RestconfWrite {
  const { listPath, keys } = locateHost(host, trapHost);
  const entry = {
    ...keys,
    ...(trapHost.usesInforms && { informs: EMPTY_LEAF }),
    version: trapHost.version,
    'security-level': trapHost.user?.securityLevel,
    ...trapHost.otherLeaves,
    encryption: trapHost.community?.encryptionType,
  };
  return planNativeMerge(listPath, [entry]);
}

export const iosxeSnmpPlanner: IosxePlanner<SnmpConfig> = {
  async readConfig(reader) {
    return parseIosxeSnmpConfig(
      ...(await Promise.all([reader.readNode(SNMP_PATH), reader.readNode(STANDARD_ACL_NAMES_PATH)])),
    );
  },

  planChange: (currentConfig, desiredConfig, release) => [
    ...listObjectChanges(currentConfig.settings, desiredConfig.settings).map(({ key, after }) =>
      planNativeLeaf(getSnmpPath(key), after),
    ),
    ...listCommunityChanges(currentConfig, desiredConfig).map(planCommunity),
    ...listObjectChanges(currentConfig.users, desiredConfig.users).flatMap((change) => [
      ...planMissingGroup(change.after, currentConfig, release),
      planUser(change),
    ]),
    ...listObjectChanges(currentConfig.hosts, desiredConfig.hosts).flatMap(({ key: host, before, after }) => [
      ...(before ? [planHostRemoval(host, before)] : []),
      ...(after ? [planHostCreation(host, after)] : []),
    ]),
  ],
};
