import { useSwitchQuery } from './useSwitchQuery';

/** Never polled, because on IOS-XE each listing can flood the switch's log. */
export function useFlashListing() {
  return useSwitchQuery(['flashListing'], (driver) => driver.getFlashListing(), { isPolled: false });
}
