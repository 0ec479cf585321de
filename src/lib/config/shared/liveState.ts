import type { InterfaceStatus, IpInterface } from '../../model/interfaces';
import type { LiveState } from '../impact';

export function filterByStatus(
  interfaceNames: string[],
  expectedStatus: InterfaceStatus,
  { interfaces }: LiveState,
): string[] {
  return interfaceNames.filter((interfaceName) =>
    interfaces?.some(({ name, status }) => name === interfaceName && status === expectedStatus),
  );
}

export function isVpcInterface(interfaceName: string, { vpcStatus }: LiveState): boolean {
  return vpcStatus?.vpcs.some((vpc) => vpc.interfaceName === interfaceName) ?? false;
}

/** The switch's own addresses in one VRF, with their prefix lengths. */
export function listVrfAddresses(ipInterfaces: IpInterface[], vrfName: string): string[] {
  return ipInterfaces
    .filter((ipInterface) => ipInterface.vrfName === vrfName)
    .flatMap(({ ipv4Addresses, ipv6Addresses }) => [...ipv4Addresses, ...ipv6Addresses]);
}
