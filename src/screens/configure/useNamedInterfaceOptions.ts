import type { Option } from '../../components/option';
import { useOverview } from '../../hooks/useOverview';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';

/** Picker options for the interfaces that an area's configuration allows, with their descriptions. */
export function useNamedInterfaceOptions(interfaceNames: string[]): Option<string>[] {
  const descriptions = new Map(
    useOverview().data?.interfaces.data?.map(({ name, description }) => [name, description]),
  );
  return interfaceNames.map((name) => ({
    value: name,
    label: abbreviateInterfaceName(name),
    detail: descriptions.get(name),
  }));
}
