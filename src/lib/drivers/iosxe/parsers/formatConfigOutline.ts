import { SECRET_MASK } from '../../../model/secret';
import { redactConfigText } from '../../redactConfigText';
import { isReplyObject, requireObject } from '../../replyValues';
import { removeModulePrefix } from '../paths';
import { isSecretLeaf } from '../secretNodes';

const INDENT = '  ';

/** Renders the native model as indented text with every secret masked. */
export function formatConfigOutline(native: unknown): string {
  return formatMembers(Object.entries(requireObject(native, 'native')), []).join('\n');
}

function formatMembers(members: [string, unknown][], parentNames: string[]): string[] {
  return members.flatMap(([memberName, value]) => {
    const name = removeModulePrefix(memberName);
    const nodeNames = [...parentNames, name];
    return Array.isArray(value)
      ? value.flatMap((entry) => formatListEntry(name, entry, nodeNames))
      : formatNode(name, value, nodeNames);
  });
}

/** An entry's first leaf is its key, which joins the heading as on the command line: `Vlan 10`. */
function formatListEntry(name: string, entry: unknown, nodeNames: string[]): string[] {
  const [firstMember, ...otherMembers] = isReplyObject(entry) ? Object.entries(entry) : [];
  if (!firstMember || typeof firstMember[1] === 'object') return formatNode(name, entry, nodeNames);
  const [keyName, keyValue] = firstMember;
  return [
    ...formatNode(name, keyValue, [...nodeNames, keyName]),
    ...indentLines(formatMembers(otherMembers, nodeNames)),
  ];
}

function formatNode(name: string, value: unknown, nodeNames: string[]): string[] {
  if (isReplyObject(value)) {
    const lines = formatMembers(Object.entries(value), nodeNames);
    return lines.length === 1 ? [`${name} ${lines[0]}`] : [name, ...indentLines(lines)];
  }
  const [firstLine, ...otherLines] = formatLeafValue(value, nodeNames).split(/\r?\n/);
  return [`${name} ${firstLine}`.trimEnd(), ...indentLines(otherLines)];
}

function formatLeafValue(value: unknown, nodeNames: string[]): string {
  if (typeof value === 'boolean') return String(value);
  // A leaf of type empty is `[null]`.
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  if (isSecretLeaf(nodeNames)) return SECRET_MASK;
  // Archive paths hold URLs, and aliases and EEM actions hold whole commands.
  return redactConfigText(String(value));
}

function indentLines(lines: string[]): string[] {
  return lines.map((line) => INDENT + line);
}
