import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function useSwitchports(options?: SwitchQueryOptions) {
  return useSwitchQuery(['switchports'], (driver) => driver.getSwitchports(), options);
}
