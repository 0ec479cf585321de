import { useSwitchQuery } from './useSwitchQuery';

export function useSwitchports() {
  return useSwitchQuery(['switchports'], (driver) => driver.getSwitchports());
}
