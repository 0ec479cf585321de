import { isReplyObject, readRows, requireObject, type ReplyObject } from '../../replyValues';
import { removeModulePrefix } from '../paths';
import { requireString } from './leafValues';

export interface InterfaceConfig {
  interfaceName: string;
  config: ReplyObject;
}

/** Flattens `native/interface`, which has one list per interface type. */
export function parseInterfaceConfigs(value: unknown): InterfaceConfig[] {
  return Object.entries(requireObject(value ?? {}, 'native/interface')).flatMap(([memberName, member]) => {
    const listName = removeModulePrefix(memberName);
    // `Port-channel-subinterface` and its like are containers around a list.
    if (isReplyObject(member) && !('name' in member)) return parseInterfaceConfigs(member);
    const typeName = listName === 'FiftyGigabitEthernet' ? 'FiftyGigE' : listName;
    return readRows(member, 'native/interface list').map((config) => ({
      interfaceName: typeName + requireString(config.name, 'native/interface name'),
      config,
    }));
  });
}
