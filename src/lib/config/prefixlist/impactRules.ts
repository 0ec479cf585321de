import { t } from '../../i18n/i18n';
import { isAddressInPrefix, splitIpPrefix } from '../../model/ipAddress';
import type { Impact } from '../impact';
import type { ObjectChange } from '../objectChanges';
import { listEntryChanges, listPolicyEntries } from '../shared/policyEntries';
import { getLengthRange, type PrefixList, type PrefixListEntry } from './schema';

function coversEntry(outer: PrefixListEntry, inner: PrefixListEntry): boolean {
  const { address, length } = splitIpPrefix(inner.prefix);
  return (
    !outer.mask &&
    splitIpPrefix(outer.prefix).length <= length &&
    getLengthRange(outer).min <= getLengthRange(inner).min &&
    getLengthRange(outer).max >= getLengthRange(inner).max &&
    isAddressInPrefix(address, outer.prefix)
  );
}

export function assessShadowedEntries(change: ObjectChange<PrefixList>): Impact[] {
  const entries = change.after ? listPolicyEntries(change.after) : [];
  return listEntryChanges(change).flatMap(({ key, after }): Impact[] => {
    const earlier =
      after && entries.find(({ sequence, entry }) => sequence < Number(key) && coversEntry(entry, after));
    if (!earlier) return [];
    return [
      {
        severity: 'warning',
        title: t('routingAreas.policy.shadowed', { sequence: key }),
        detail: t('routingAreas.policy.shadowedDetail', { sequence: earlier.sequence }),
      },
    ];
  });
}
