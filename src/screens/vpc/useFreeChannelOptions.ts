import type { Option } from '../../components/option';
import { listUsedChannelNames } from '../../lib/config/vpc/area';
import type { VpcConfig } from '../../lib/config/vpc/schema';
import { useNamedInterfaceOptions } from '../configure/pickerOptions';

/** The port-channels that are neither the peer link nor in a vPC, and the one being edited. */
export function useFreeChannelOptions(config: VpcConfig, currentName?: string | null): Option<string>[] {
  const usedNames = listUsedChannelNames(config);
  return useNamedInterfaceOptions(
    config.context.channelNames.filter((name) => name === currentName || !usedNames.includes(name)),
  );
}
