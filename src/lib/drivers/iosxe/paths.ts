import { parseInterfaceName } from '../../model/interfaceName';
import { SwitchError } from '../../model/switchError';

export const DATA_PATH = '/restconf/data';
export const NATIVE_PATH = `${DATA_PATH}/Cisco-IOS-XE-native:native`;

/** Encodes each list key once and joins them with a literal comma. */
export function encodeKeys(...keys: (string | number)[]): string {
  return keys.map(encodeURIComponent).join(',');
}

/** `GigabitEthernet1/0/1` becomes `…native/interface/GigabitEthernet=1%2F0%2F1`. */
export function getInterfacePath(interfaceName: string): string {
  const parsedName = parseInterfaceName(interfaceName);
  if (!parsedName) {
    throw new SwitchError(
      'unsupported',
      `interfaceName has no list in the native model; received ${interfaceName}`,
    );
  }
  const { longName } = parsedName.type;
  // The only type whose list is not named as on the command line.
  const listName = longName === 'FiftyGigE' ? 'FiftyGigabitEthernet' : longName;
  return `${NATIVE_PATH}/interface/${listName}=${encodeKeys(parsedName.number)}`;
}

/** `Cisco-IOS-XE-switch:mode` becomes `mode`. */
export function removeModulePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
