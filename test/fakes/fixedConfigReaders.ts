import type { IosxeConfigReader } from '../../src/lib/drivers/iosxe/IosxeConfigReader';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { IosxeRelease } from '../../src/lib/drivers/iosxe/release';
import { findValue, hasLine, matchNodes, parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { getMember } from '../../src/lib/drivers/replyValues';

export function createRelease(minor: number): IosxeRelease {
  return { major: 17, minor, patch: 1 };
}

/** Serves `text` as the configuration and every text output, and derives `show interface switchport` from it. */
export function createFixedNxosReader(text: string) {
  const runningConfig = parseConfigTree(text);
  const switchportRows = matchNodes(runningConfig, /^interface ((?:Ethernet|port-channel)\S+)$/).map(
    ({ groups: [name], children }) => ({
      interface: name,
      switchport: hasLine(children, 'no switchport') ? 'Disabled' : 'Enabled',
      oper_mode: findValue(children, 'switchport mode') ?? 'access',
    }),
  );
  return {
    readRunningConfig: async () => runningConfig,
    readStructured: async () => [{ TABLE_interface: { ROW_interface: switchportRows } }],
    readText: async () => [text],
  };
}

/** Serves unkeyed paths from the members of `native`, and other paths from `nodesByPath`. */
export function createFixedIosxeReader(
  native: object,
  release = createRelease(15),
  nodesByPath: Record<string, unknown> = {},
): IosxeConfigReader {
  return {
    getRelease: async () => release,
    readNode: async (path) =>
      nodesByPath[path] ?? getMember(native, ...path.replace(`${NATIVE_PATH}/`, '').split('/')) ?? null,
  };
}
