import { expandInterfaceName } from '../../../model/interfaceName';
import { parseIpAddress } from '../../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../../model/layer3';
import { parseMacAddress } from '../../../model/macAddress';
import { createShapeError, readNumber, readString } from '../../replyValues';

/** For a list key. A row without its key means that the reply is not the requested list. */
export function requireString(value: unknown, subject: string): string {
  const text = readString(value);
  if (text === null) throw createShapeError(subject, 'a non-empty string');
  return text;
}

export function requireNumber(value: unknown, subject: string): number {
  const number = readNumber(value);
  if (number === null) throw createShapeError(subject, 'a number');
  return number;
}

/** Translates a YANG enumeration; null for a value that `names` lacks. */
export function readEnum<Name>(value: unknown, names: Record<string, Name>): Name | null {
  return typeof value === 'string' && Object.hasOwn(names, value) ? (names[value] ?? null) : null;
}

/** Epoch milliseconds of a `date-and-time` leaf. The switch sends the epoch itself for "never". */
export function readTime(value: unknown): number | null {
  return (typeof value === 'string' && Date.parse(value)) || null;
}

/** `switchTime` is the switch's own clock, which can be years away from the phone's. */
export function readElapsedSeconds(value: unknown, switchTime: number | null): number | null {
  const time = readTime(value);
  return time === null || switchTime === null ? null : Math.max(0, Math.round((switchTime - time) / 1000));
}

/** The all-zero address stands for "none". */
export function readMacAddress(value: unknown): string | null {
  const macAddress = typeof value === 'string' ? parseMacAddress(value) : null;
  return macAddress === '0000.0000.0000' ? null : macAddress;
}

/** The unspecified address stands for "none". */
export function readIpAddress(value: unknown): string | null {
  const address = typeof value === 'string' ? parseIpAddress(value) : null;
  return address === '0.0.0.0' || address === '::' ? null : address;
}

/** LLDP, and other modules on older releases, abbreviate names. */
export function requireInterfaceName(value: unknown, subject: string): string {
  return expandInterfaceName(requireString(value, subject), 'iosxe');
}

/** The global VRF is empty or `Default`, depending on the module. */
export function readVrfName(value: unknown): string {
  const vrfName = readString(value);
  return vrfName === null || vrfName === 'Default' ? DEFAULT_VRF_NAME : vrfName;
}

export function isInternalVrf(vrfName: string): boolean {
  return vrfName.startsWith('__Platform_iVRF');
}
