import { useMemo } from 'react';
import type { Option } from '../../components/option';
import { useOverview } from '../../hooks/useOverview';
import { useVlans } from '../../hooks/useVlans';
import { useVrfs } from '../../hooks/useVrfs';
import { abbreviateInterfaceName, type InterfaceKind } from '../../lib/model/interfaceName';
import type { Vlan } from '../../lib/model/layer2';

/** Values are long interface names. */
export function useInterfaceOptions(...kinds: InterfaceKind[]): Option<string>[] {
  const interfaces = useOverview().data?.interfaces.data ?? [];
  return interfaces
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ name, description }) => ({
      value: name,
      label: abbreviateInterfaceName(name),
      detail: description,
    }));
}

/** A Catalyst lists FDDI and Token Ring defaults as 1002 to 1005, which carry no Ethernet traffic. */
function isEthernetVlan({ name }: Vlan): boolean {
  return !/^(fddi|fddinet|token-ring|trnet|trcrf|trbrf)-default$/.test(name ?? '');
}

export function useVlanOptions(): Option<number>[] {
  const vlans = useVlans().data;
  return useMemo(
    () =>
      (vlans ?? [])
        .filter(isEthernetVlan)
        .map(({ id, name }) => ({ value: id, label: `${id} ${name ?? ''}`.trim() })),
    [vlans],
  );
}

export function useVrfOptions(): Option<string>[] {
  return (useVrfs().data ?? []).map(({ name }) => ({ value: name, label: name }));
}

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
