import { isAddressInPrefix } from '../../src/lib/model/ipAddress';
import type { SwitchDefinition } from './SwitchDefinition';

interface RoutedInterface {
  isUp: boolean;
  addresses: string[];
}

/** The hosts and gateways of the topology answer probes and BFD, while one of `interfaces` leads to them. */
export function isResponsiveHost(
  { arpEntries, routes }: SwitchDefinition,
  interfaces: RoutedInterface[],
  address: string,
): boolean {
  const knownAddresses = [
    ...arpEntries.map(({ ipAddress }) => ipAddress),
    ...routes.flatMap(({ nextHops }) => nextHops),
  ];
  return (
    knownAddresses.includes(address) &&
    interfaces.some(
      ({ isUp, addresses }) => isUp && addresses.some((subnet) => isAddressInPrefix(address, subnet)),
    )
  );
}
