import { useSwitchQuery } from './useSwitchQuery';

export function useIpInterfaces() {
  return useSwitchQuery(['ipInterfaces'], (driver) => driver.getIpInterfaces());
}
