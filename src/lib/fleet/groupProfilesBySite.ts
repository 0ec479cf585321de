import { sortNaturally } from '../model/naturalSort';
import type { SwitchProfile } from '../profiles/SwitchProfile';

/** `site` is empty in the heading of the switches that have none. */
export type SwitchListItem =
  { type: 'site'; key: string; site: string } | { type: 'switch'; key: string; profile: SwitchProfile };

/** Sites differing only in case or outer spaces are one. Switches without a site come last; alone, they get no heading. */
export function groupProfilesBySite(profiles: readonly SwitchProfile[]): SwitchListItem[] {
  const itemsBySiteKey = new Map<string, SwitchListItem[]>();
  for (const profile of profiles) {
    const site = profile.site.trim();
    const siteKey = site.toLowerCase();
    const items = itemsBySiteKey.get(siteKey) ?? [{ type: 'site', key: `site:${siteKey}`, site }];
    items.push({ type: 'switch', key: profile.id, profile });
    itemsBySiteKey.set(siteKey, items);
  }

  const namedSiteKeys = sortNaturally([...itemsBySiteKey.keys()].filter(Boolean));
  const items = [...namedSiteKeys, ''].flatMap((siteKey) => itemsBySiteKey.get(siteKey) ?? []);
  return namedSiteKeys.length > 0 ? items : items.slice(1);
}
