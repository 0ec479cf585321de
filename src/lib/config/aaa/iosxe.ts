import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { getAddressFamily } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import type { ObjectChange } from '../objectChanges';
import { formatInterfaceChoice } from '../shared/iosxe/interfaceChoice';
import { nestLeaves } from '../shared/iosxe/leaves';
import { EMPTY_LEAF, planNativeMerge, planNode, planPut } from '../shared/iosxe/planning';
import { GROUP_LIST_NAMES, parseIosxeAaaConfig } from './iosxeReading';
import { listAaaChanges } from './listAaaChanges';
import { listMemberSteps } from './memberSteps';
import {
  type AaaConfig,
  type AaaServer,
  DEFAULT_LIST_NAME,
  getChangedSecret,
  LOCAL_METHOD,
  type LocalUser,
  type ServerGroup,
} from './schema';

const AAA_PATH = `${NATIVE_PATH}/aaa`;
const USER_LIST_PATH = `${NATIVE_PATH}/username`;
const LOGIN_LIST_PATH = `${AAA_PATH}/Cisco-IOS-XE-aaa:authentication/login`;

function planUser(
  { key: name, before, after }: ObjectChange<LocalUser>,
  { context }: AaaConfig,
): RestconfWrite {
  if (!after) return { method: 'DELETE', path: `${USER_LIST_PATH}=${encodeKeys(name)}` };
  const password = getChangedSecret(before?.password, after.password);
  const nodeName = context.reversiblePasswordUsernames.includes(name) ? 'password' : 'secret';
  const entry = {
    name,
    ...(after.privilege !== before?.privilege && { privilege: after.privilege }),
    // Without `encryption`, the merge keeps the stored type and the switch refuses the clear text.
    ...(password && { [nodeName]: { encryption: '0', [nodeName]: password } }),
  };
  return planNativeMerge(USER_LIST_PATH, [entry]);
}

function formatServerEntry(
  { protocol, name, host, key, port, accountingPort, timeoutSeconds }: AaaServer,
  before?: AaaServer,
): object {
  // An unchanged host is left out, since it can be in the `fqdn` leaf.
  const address = host === before?.host ? undefined : { [getAddressFamily(host)]: host };
  const typedKey = getChangedSecret(before?.key, key);
  return {
    ...(protocol === 'radius'
      ? { id: name, address: { ...address, 'auth-port': port, 'acct-port': accountingPort } }
      : { name, address, port }),
    ...(timeoutSeconds !== null && { timeout: timeoutSeconds }),
    ...(typedKey && { key: { encryption: '0', key: typedKey } }),
  };
}

function planServer({ before, after }: ObjectChange<AaaServer>, release: IosxeRelease): RestconfWrite[] {
  const server = after ?? before;
  if (!server) return [];
  const isOrdered = server.protocol === 'tacacs' && isReleaseAtLeast(release, 17, 18);
  const listPath = `${NATIVE_PATH}/${server.protocol}/Cisco-IOS-XE-aaa:${isOrdered ? 'server-ordered/server' : 'server'}`;
  const path = `${listPath}=${encodeKeys(server.name)}`;
  if (!after) return [{ method: 'DELETE', path }];
  const writes = [planNativeMerge(listPath, [formatServerEntry(after, before)])];
  if (before?.timeoutSeconds && after.timeoutSeconds === null)
    writes.push({ method: 'DELETE', path: `${path}/timeout` });
  return writes;
}

/** The group's `ip` container, which holds only its VRF and source interface. */
function formatGroupTransport(group: ServerGroup | undefined): object | null {
  if (!group) return null;
  const { protocol, vrfName, sourceInterface } = group;
  const container = nestLeaves({
    'vrf/forwarding': vrfName === DEFAULT_VRF_NAME ? null : vrfName,
    [`${protocol}/source-interface`]: sourceInterface && formatInterfaceChoice(sourceInterface),
  });
  return Object.keys(container).length > 0 ? container : null;
}

function planGroup({ key: name, before, after }: ObjectChange<ServerGroup>): RestconfWrite[] {
  const protocol = (after ?? before)?.protocol;
  if (!protocol) return [];
  const listPath = `${AAA_PATH}/Cisco-IOS-XE-aaa:group/server/${GROUP_LIST_NAMES[protocol]}`;
  const path = `${listPath}=${encodeKeys(name)}`;
  if (!after) return [{ method: 'DELETE', path }];

  return [
    ...listMemberSteps(before?.serverNames ?? [], after.serverNames).map(
      ({ action, serverName }): RestconfWrite =>
        action === 'add'
          ? planNativeMerge(listPath, [{ name, server: { name: [{ name: serverName }] } }])
          : { method: 'DELETE', path: `${path}/server/name=${encodeKeys(serverName)}` },
    ),
    // One request, because the next one must log in through the group.
    ...planNode(`${path}/ip`, formatGroupTransport(before), formatGroupTransport(after)),
  ];
}

function formatMethodListEntry(name: string, methods: string[]): object {
  const containers = methods.map((method, index) => {
    const [keyword = '', value = EMPTY_LEAF] = method.split(' ');
    return [`a${index + 1}`, { [keyword]: value }] as const;
  });
  return { name, ...Object.fromEntries(containers) };
}

/** One request replaces the list, because the next request must log in through it. */
function planMethodList({ key: name, after }: ObjectChange<string[]>): RestconfWrite {
  const path = `${LOGIN_LIST_PATH}=${encodeKeys(name)}`;
  return after ? planPut(path, formatMethodListEntry(name, after)) : { method: 'DELETE', path };
}

/** With `aaa new-model`, RESTCONF needs exec authorisation to learn an account's privilege level. */
function planNewModel(): RestconfWrite {
  const localList = [formatMethodListEntry(DEFAULT_LIST_NAME, [LOCAL_METHOD])];
  return planNativeMerge(AAA_PATH, {
    'Cisco-IOS-XE-aaa:new-model': EMPTY_LEAF,
    'Cisco-IOS-XE-aaa:authentication': { login: localList },
    'Cisco-IOS-XE-aaa:authorization': { exec: localList },
  });
}

export const iosxeAaaPlanner: IosxePlanner<AaaConfig> = {
  async readConfig(reader) {
    const [username, aaa, tacacs, radius] = await Promise.all(
      ['username', 'aaa', 'tacacs', 'radius'].map((nodeName) =>
        reader.readNode(`${NATIVE_PATH}/${nodeName}`),
      ),
    );
    return parseIosxeAaaConfig({ username, aaa, tacacs, radius });
  },

  planChange(currentConfig, desiredConfig, release) {
    const { users, servers, groups, methodLists, enablesNewModel } = listAaaChanges(
      currentConfig,
      desiredConfig,
    );
    return [
      ...users.map((change) => planUser(change, currentConfig)),
      ...(enablesNewModel ? [planNewModel()] : []),
      ...servers.flatMap((change) => planServer(change, release)),
      ...groups.flatMap(planGroup),
      ...methodLists.map(planMethodList),
    ];
  },
};
