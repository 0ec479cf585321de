import type { AddressFamily } from '../lib/model/layer3';
import { useSwitchQuery } from './useSwitchQuery';

export function useRoutes(vrfName: string, family: AddressFamily) {
  return useSwitchQuery(['routes', vrfName, family], (driver) => driver.getRoutes(vrfName, family));
}
