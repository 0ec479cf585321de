import { parseIpAddress } from '../model/ipAddress';
import type { Neighbour } from '../model/layer2';
import type { SwitchProfile } from './SwitchProfile';

/** Every unconfigured device advertises one of these, so they identify nothing. */
const FACTORY_NAMES = ['switch', 'router', 'localhost'];

/** `leaf-01` matches `leaf-01.example.net`; two names with different domains do not match. */
function isSameDeviceName(leftName: string, rightName: string): boolean {
  const [left, right] = [leftName, rightName].map((name) => name.trim().toLowerCase().replace(/\.$/, ''));
  if (!left || !right || FACTORY_NAMES.includes(left)) return false;
  return left === right || left === right.split('.')[0] || right === left.split('.')[0];
}

/**
 * Returns the saved switch that a neighbour is, or undefined when none or several match equally well.
 * The management address outranks the name, which is needed because a switch advertises only one of its addresses.
 */
export function findNeighbourProfile<Profile extends Pick<SwitchProfile, 'name' | 'host'>>(
  { deviceName, managementAddress }: Pick<Neighbour, 'deviceName' | 'managementAddress'>,
  profiles: readonly Profile[],
): Profile | undefined {
  const address = parseIpAddress(managementAddress ?? '');
  const addressMatches = profiles.filter(({ host }) => address !== null && parseIpAddress(host) === address);
  if (addressMatches.length === 1) return addressMatches[0];

  const nameMatches = (addressMatches.length > 0 ? addressMatches : profiles).filter(
    ({ name, host }) =>
      isSameDeviceName(deviceName, name) || (!parseIpAddress(host) && isSameDeviceName(deviceName, host)),
  );
  return nameMatches.length === 1 ? nameMatches[0] : undefined;
}
