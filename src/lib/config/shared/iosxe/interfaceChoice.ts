import { isReplyObject, readString, type ReplyObject } from '../../../drivers/replyValues';
import { getInterfaceKind } from '../../../model/interfaceName';

const SUBINTERFACE_CONTAINER = 'Port-channel-subinterface';

/** The native model names a source interface with one leaf per type: `{ Vlan: 99 }` is `Vlan99`. */
export function readInterfaceChoice(node: unknown): string | null {
  if (!isReplyObject(node)) return null;
  if (node[SUBINTERFACE_CONTAINER]) return readInterfaceChoice(node[SUBINTERFACE_CONTAINER]);
  const [leaf] = Object.entries(node);
  return leaf ? `${leaf[0]}${readString(leaf[1]) ?? ''}` : null;
}

export function formatInterfaceChoice(interfaceName: string): ReplyObject {
  const numberIndex = interfaceName.search(/\d/);
  const typeName = interfaceName.slice(0, numberIndex);
  const number = interfaceName.slice(numberIndex);
  const isNumeric = ['svi', 'loopback', 'portChannel'].includes(getInterfaceKind(interfaceName));
  return { [typeName]: isNumeric ? Number(number) : number };
}
