import { useSwitchQuery } from './useSwitchQuery';

export function useVpcStatus() {
  return useSwitchQuery(['vpcStatus'], (driver) => driver.getVpcStatus());
}
