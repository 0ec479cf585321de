import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function useTransceivers(options?: SwitchQueryOptions) {
  return useSwitchQuery(['transceivers'], (driver) => driver.getTransceivers(), options);
}
