import { useSwitchQuery } from './useSwitchQuery';

export function useTransceivers() {
  return useSwitchQuery(['transceivers'], (driver) => driver.getTransceivers());
}
