import type { SwitchListItem } from '../../lib/fleet/groupProfilesBySite';
import { t } from '../../lib/i18n/i18n';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';

/** A site's row stands for every switch listed below it. */
export type SelectableItem = { key: string; title: string; profileIds: string[]; isSelected: boolean } & (
  { type: 'site' } | { type: 'switch'; profile: SwitchProfile }
);

export function listSelectableItems(
  listItems: readonly SwitchListItem[],
  selectedIds: ReadonlySet<string>,
): SelectableItem[] {
  const items: SelectableItem[] = [];
  let siteItem: SelectableItem | undefined;
  for (const listItem of listItems) {
    const { key } = listItem;
    if (listItem.type === 'site') {
      siteItem = {
        type: 'site',
        key,
        title: listItem.site || t('fleet.noSite'),
        profileIds: [],
        isSelected: true,
      };
      items.push(siteItem);
      continue;
    }
    const { profile } = listItem;
    const isSelected = selectedIds.has(profile.id);
    items.push({
      type: 'switch',
      key,
      title: profile.name,
      profile,
      profileIds: [profile.id],
      isSelected,
    });
    if (siteItem) {
      siteItem.profileIds.push(profile.id);
      siteItem.isSelected &&= isSelected;
    }
  }
  return items;
}
