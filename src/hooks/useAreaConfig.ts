import { getAreaSupport, readLicensedAreaConfig } from '../lib/config/areaAccess';
import type { ConfigArea } from '../lib/config/ConfigArea';
import { maskSecrets } from '../lib/model/secret';
import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

/** Secrets are masked before the configuration reaches the query cache. */
export function useAreaConfig<Config extends object>(area: ConfigArea<Config>, options?: SwitchQueryOptions) {
  return useSwitchQuery(
    ['config', area.id],
    async (driver) => maskSecrets(await readLicensedAreaConfig(area, driver)),
    {
      isPolled: false,
      ...options,
    },
  );
}

export function useAreaSupport(area: ConfigArea) {
  return useSwitchQuery(['areaSupport', area.id], (driver) => getAreaSupport(area, driver), {
    isPolled: false,
  }).data;
}
