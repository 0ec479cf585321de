import { readHitCounts } from '../lib/config/acl/status';
import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function useAclHitCounts(aclName: string, options?: SwitchQueryOptions) {
  return useSwitchQuery(['aclHitCounts', aclName], (driver) => readHitCounts(driver, aclName), options);
}
