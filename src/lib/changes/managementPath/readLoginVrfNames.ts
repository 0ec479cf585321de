import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { findValue, matchNodes } from '../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../drivers/nxos/NxosConfigReader';
import { getMember, readRows, readString } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { DEFAULT_VRF_NAME } from '../../model/layer3';

async function readNxosLoginVrfNames(reader: NxosConfigReader): Promise<string[]> {
  const nodes = await reader.readRunningConfig();
  const methodNames = findValue(nodes, 'aaa authentication login default group')?.split(' ') ?? [];
  const groupNodes = matchNodes(nodes, /^aaa group server \S+ (\S+)/);
  return methodNames
    .filter((name) => name !== 'local' && name !== 'none')
    .map((name) => groupNodes.find(({ groups }) => groups[0] === name)?.children ?? [])
    .map((groupLines) => findValue(groupLines, 'use-vrf') ?? DEFAULT_VRF_NAME);
}

/** The HTTP server can use any method list, so every server group counts once a list names one. */
async function readIosxeLoginVrfNames(reader: IosxeConfigReader): Promise<string[]> {
  const aaa = await reader.readNode(`${NATIVE_PATH}/aaa`);
  const methodLists = readRows(getMember(aaa, 'Cisco-IOS-XE-aaa:authentication', 'login'), 'login');
  const groupNames = methodLists
    .flatMap(Object.values)
    .flatMap((method) => readString(getMember(method, 'group')) ?? []);
  if (groupNames.length === 0) return [];
  const vrfNames = ['radius', 'tacacsplus']
    .flatMap((protocol) => readRows(getMember(aaa, 'Cisco-IOS-XE-aaa:group', 'server', protocol), protocol))
    .map((group) => readString(getMember(group, 'ip', 'vrf', 'forwarding')) ?? DEFAULT_VRF_NAME);
  const usesBuiltInGroup = groupNames.some((name) => name === 'radius' || name === 'tacacs+');
  return usesBuiltInGroup ? [...vrfNames, DEFAULT_VRF_NAME] : vrfNames;
}

/** The VRFs through which logins reach TACACS+ or RADIUS servers. Empty when logins are local. */
export function readLoginVrfNames(driver: SwitchDriver): Promise<string[]> {
  return driver.platform === 'nxos'
    ? readNxosLoginVrfNames(driver.configReader)
    : readIosxeLoginVrfNames(driver.configReader);
}
