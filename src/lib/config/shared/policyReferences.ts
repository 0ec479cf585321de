import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { formatConfigOutline } from '../../drivers/iosxe/parsers/formatConfigOutline';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { type ConfigNode, parseConfigTree } from '../../drivers/nxos/configTree';
import { redactConfigText } from '../../drivers/redactConfigText';
import type { ReplyObject } from '../../drivers/replyValues';

/** One line that uses a prefix-list or route-map. */
export interface PolicyReference {
  name: string;
  /** The block that holds the line: `router bgp 64512`. */
  location: string;
  line: string;
}

const DEFINITION_PATTERN = /^(route-map|ip(v6)? prefix-list) /;
const REFERENCING_NODE_NAMES = ['route-map', 'router', 'vrf', 'interface'];

/** IOS-XE outlines start with bare containers, such as `interface` above `Vlan 10`. */
function formatLocation(lines: string[]): string {
  return lines.slice(0, lines.findIndex((line) => line.includes(' ')) + 1).join(' ');
}

/**
 * `referencePattern` captures the words after the keyword, and each counts as a name. Names without a definition
 * are kept, because a policy that is created under such a name takes effect at once.
 */
export function findPolicyReferences(rootNodes: ConfigNode[], referencePattern: RegExp): PolicyReference[] {
  function searchNode({ line, children }: ConfigNode, parentLines: string[]): PolicyReference[] {
    const lines = [...parentLines, line];
    const isDefinition = parentLines.length === 0 && DEFINITION_PATTERN.test(line);
    const isReference = !isDefinition && !/^(description|remark)/.test(line) && referencePattern.test(line);
    const redactedLine = isReference ? redactConfigText(line) : '';
    const names = new Set(referencePattern.exec(redactedLine)?.[1]?.split(' '));
    return [
      ...Array.from(names, (name) => ({
        name,
        location: redactConfigText(formatLocation(lines)),
        line: redactedLine,
      })),
      ...children.flatMap((child) => searchNode(child, lines)),
    ];
  }

  return rootNodes.flatMap((node) => searchNode(node, []));
}

/** Reads the parts of the native model that can use a routing policy, and their outline. */
export async function readReferencingNodes(
  reader: IosxeConfigReader,
): Promise<{ native: ReplyObject; outline: ConfigNode[] }> {
  const members = await Promise.all(
    REFERENCING_NODE_NAMES.map(
      async (name) => [name, await reader.readNode(`${NATIVE_PATH}/${name}`)] as const,
    ),
  );
  const native = Object.fromEntries(members.filter(([, value]) => value !== null));
  return { native, outline: parseConfigTree(formatConfigOutline(native)) };
}
